import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Text } from '../Text.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="labelMedium" color="emergency">
      {message}
    </Text>
  );
}
