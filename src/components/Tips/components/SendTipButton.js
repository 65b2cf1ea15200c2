import { useAtomValue } from 'jotai';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pendingAttachmentAtom } from '../../../state/tips/atoms.js';
import { Button } from '../../ui/Button.js';
import { Text } from '../../ui/Text.js';

export function SendTipButton({ control, onPress }) {
  const { t } = useTranslation();
  const isAnonymous = useWatch({ control, name: 'anonymous' });
  const { errors, isSubmitting } = useFormState({ control });
  const isAttaching = useAtomValue(pendingAttachmentAtom) !== null;
  const [invalidFieldName] = Object.keys(errors);

  return (
    <>
      {/* The field's own error may have been scrolled out of view. */}
      {invalidFieldName && (
        <Text variant="labelMedium" color="emergency" isCentered>
          {t(`tips.${invalidFieldName}.invalid`)}
        </Text>
      )}
      <Button
        icon={isAnonymous ? 'incognito' : 'send'}
        label={isAnonymous ? t('tips.sendAnonymously') : t('tips.send')}
        disabled={isAttaching || isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
