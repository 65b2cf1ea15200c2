import { useQuery } from '@tanstack/react-query';

export const TEMPLATES_PATH = '/staff/alert-templates';

export function useTemplates() {
  return useQuery({ queryKey: [TEMPLATES_PATH] });
}
