import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmergencyNumberOffer } from './EmergencyNumberOffer.js';
import { LocationSharing } from './LocationSharing.js';
import { QuickAnswers } from './QuickAnswers.js';
import { StatusCard } from './StatusCard.js';
import { StatusLine } from './StatusLine.js';
import { isRequestActive } from '../../../state/help/rules.js';
import { wasLastOffCampusAtom } from '../../../state/help/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { AlertBanners } from '../../Home/components/AlertBanners.js';
import { TrackingNotice } from '../../ui/TrackingNotice.js';
import { QuietControl } from '../QuietControl.js';
import { SendForHelpRow } from '../SendForHelpRow.js';
import { useHelpStatus } from '../useHelpStatus.js';

/** Everything about `request` but its messages, most urgent first. */
export function RequestPanel({ request, style, onLayout }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const { needsAlternative, ...presentation } = useHelpStatus(request);
  const isOffCampus = useAtomValue(wasLastOffCampusAtom);
  const { kind, record } = request;
  const isActive = isRequestActive(request);

  // Nothing sounds or vibrates, so a change is noticed only if it is in view.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [presentation.status, needsAlternative, isOffCampus]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="requestPanel"
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={style}
      contentContainerStyle={styles.content}>
      {isOffCampus && <EmergencyNumberOffer isOffCampus />}
      <StatusCard kind={kind} {...presentation} />
      {needsAlternative && !isOffCampus && <EmergencyNumberOffer />}
      {isActive && kind === 'silent' && <TrackingNotice />}
      {isActive && <QuickAnswers request={request} />}
      {isActive && kind === 'silent' && (
        <>
          <LocationSharing record={record} />
          <StatusLine icon="volume-off" message={t('help.quietNote')} />
        </>
      )}
      {isActive && kind === 'call' && (
        <>
          <StatusLine
            icon="map-marker"
            message={record?.positionAt ? t('help.location.once') : t('help.location.missing')}
          />
          <SendForHelpRow title={t('help.start')} />
        </>
      )}
      {!isActive && kind === 'silent' && <QuietControl note={t('help.quietEndNote')} />}
      <AlertBanners />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
