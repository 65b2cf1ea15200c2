import { isOfficeOpen } from '@quadlight/common/officeHours.js';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EscortForm } from './components/EscortForm.js';
import { confirmCall } from '../../state/calls/actions.js';
import { securityContactAtom } from '../../state/calls/selectors.js';
import { helpRequestAtom } from '../../state/help/atoms.js';
import { isRequestActive } from '../../state/help/rules.js';
import { escortScheduleAtom } from '../../state/help/selectors.js';
import { localCampusAtom } from '../../state/position/selectors.js';
import { ContactRow } from '../Emergency/ContactRow.js';
import { TimerOfferButton } from '../SafetyTimer/TimerOfferButton.js';
import { useNow } from '../hooks/useNow.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';
import { Card } from '../ui/Card.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Text } from '../ui/Text.js';
import { WeeklyHours } from '../ui/WeeklyHours.js';

function UnavailableEscort({ schedule }) {
  const { t } = useTranslation();
  const store = useStore();
  const campusName = useAtomValue(localCampusAtom).name;
  const contact = useAtomValue(securityContactAtom);

  return (
    <Screen title={t('escort.title')} footer={<TimerOfferButton />}>
      <Text role="heading" variant="headlineSmall">
        {t('escort.unavailable', { campusName })}
      </Text>
      <ContactRow contact={contact} onPress={() => confirmCall(store, contact)} />
      {schedule && (
        <>
          <SectionHeader title={t('escort.hours')} />
          <Card>
            <WeeklyHours schedule={schedule} />
          </Card>
        </>
      )}
    </Screen>
  );
}

/** A device has one request, so this screen gives way to HelpRequest once one is active. */
export function EscortScreen({ navigation }) {
  const schedule = useAtomValue(escortScheduleAtom);
  const hasActiveRequest = isRequestActive(useAtomValue(helpRequestAtom));
  const now = useNow();
  usePositionWatch();

  useEffect(() => {
    if (hasActiveRequest) {
      navigation.replace('HelpRequest');
    }
  }, [hasActiveRequest, navigation]);

  if (hasActiveRequest) {
    return null;
  }
  return schedule && isOfficeOpen(schedule, now) ? (
    <EscortForm />
  ) : (
    <UnavailableEscort schedule={schedule} />
  );
}
