import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { confirmCall } from '../../../state/calls/actions.js';
import { publicEmergencyContactAtom } from '../../../state/calls/selectors.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Button } from '../../ui/Button.js';
import { IconButton } from '../../ui/IconButton.js';
import { Logo } from '../../ui/Logo.js';
import { PillBar } from '../../ui/PillBar.js';

/** Offers the public emergency number on every step, since setup may happen during an emergency. */
export function OnboardingBar({ stepIndex, stepCount, onBack }) {
  const { t } = useTranslation();
  const store = useStore();
  const contact = useAtomValue(publicEmergencyContactAtom);
  const isCompact = useIsCompact();
  const callProps = {
    icon: 'phone',
    label: t('emergency.title'),
    accessibilityHint: t('call.callNumber', { phone: contact.phone }),
    onPress: () => confirmCall(store, contact),
  };
  const callButton = isCompact ? (
    <IconButton color="emergency" {...callProps} />
  ) : (
    <Button variant="text" tone="emergency" {...callProps} />
  );

  if (stepIndex === 0) {
    return <PillBar title={t('common.appName')} leading={<Logo />} trailing={callButton} />;
  }
  return (
    <PillBar
      title={t('onboarding.step', { stepNumber: stepIndex, stepCount: stepCount - 1 })}
      leading={<IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      trailing={callButton}
    />
  );
}
