import { StatusBar } from 'expo-status-bar';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OutdatedAlertsNotice } from './OutdatedAlertsNotice.js';
import { AlertBody } from './components/AlertBody.js';
import { useAlertBuilding, useBuildingDistance } from './useAlertBuilding.js';
import { useAlertPresentation } from './useAlertPresentation.js';
import { markAlertSeen } from '../../state/alerts/actions.js';
import { seenAlertIdsAtom } from '../../state/alerts/atoms.js';
import { findUnseenEmergency } from '../../state/alerts/rules.js';
import { relevantThreadsAtom } from '../../state/alerts/selectors.js';
import { confirmCall, startPoliceCountdown } from '../../state/calls/actions.js';
import { localPoliceContactAtom } from '../../state/calls/selectors.js';
import { startHelpCountdown } from '../../state/help/actions.js';
import { startQuietPeriod } from '../../state/quiet/actions.js';
import { isQuietAtom } from '../../state/quiet/atoms.js';
import { openScreen } from '../../state/ui/actions.js';
import { CONTENT_MAX_WIDTH, createStylesHook, SPACING } from '../../styles/theme.js';
import { formatAge } from '../../text/timeFormat.js';
import { QuietNotice } from '../Help/QuietNotice.js';
import { RollCallButton } from '../RollCall/RollCallButton.js';
import { useHasContentBelow } from '../hooks/useHasContentBelow.js';
import { useIsShortWindow, useIsTallWindow } from '../hooks/useIsCompact.js';
import { useNow } from '../hooks/useNow.js';
import { Button } from '../ui/Button.js';
import { FullScreenPrompt } from '../ui/FullScreenPrompt.js';
import { IconButton } from '../ui/IconButton.js';
import { BAR_MAX_FONT_SCALE } from '../ui/PillBar.js';
import { Text } from '../ui/Text.js';

const TITLE_MAX_FONT_SCALE = 1.6;

function getDetailsKey({ buildingId, guideId }) {
  if (buildingId) {
    return guideId ? 'mapAndGuide' : 'map';
  }
  return guideId ? 'guide' : 'updates';
}

/** Closes the prompt. The detail replaces it, so the instructions outlast a cancelled countdown. */
function openDetail(store, alert) {
  markAlertSeen(store, alert.id);
  openScreen(store, 'AlertDetail', { alertId: alert.id });
}

function LocationLine({ alert }) {
  const styles = useStyles();
  const { campusNames } = useAlertPresentation(alert);
  const distance = useBuildingDistance(useAlertBuilding(alert));
  const parts = [alert.buildingName, campusNames, distance].filter(Boolean);

  return (
    parts.length > 0 && (
      <View style={styles.row}>
        <Icon source="map-marker" size={22} color={styles.rowText.color} />
        <Text style={styles.rowText}>{parts.join(' · ')}</Text>
      </View>
    )
  );
}

/** iOS shows no scroll bar at rest, so the last visible step could pass for the last one. */
function ScrollHint() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.scrollHint]}>
      <Icon source="arrow-down" size={16} color={styles.rowText.color} />
      <Text variant="labelMedium" color="white" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('alerts.emergencyScreen.scrollHint')}
      </Text>
    </View>
  );
}

function HelpButton({ alert }) {
  const { t } = useTranslation();
  const store = useStore();
  const isQuiet = useAtomValue(isQuietAtom);

  function requestHelp() {
    startHelpCountdown(store);
    openDetail(store, alert);
  }

  return (
    <Button
      tone={isQuiet ? 'emergency' : 'inverse'}
      icon="message-alert"
      label={t('alerts.needHelp')}
      onPress={requestHelp}
    />
  );
}

function LocalPoliceButton({ alert }) {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const contact = useAtomValue(localPoliceContactAtom);

  function callLocalPolice() {
    confirmCall(store, contact);
    openDetail(store, alert);
  }

  return (
    contact && (
      <Button
        variant="outlined"
        tone="inverse"
        icon="phone"
        label={t('call.callName', { name: contact.name })}
        onPress={callLocalPolice}
        style={styles.outlinedButton}
      />
    )
  );
}

function SecondaryActions({ alert }) {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const isQuiet = useAtomValue(isQuietAtom);
  const outlinedProps = { variant: 'outlined', tone: 'inverse', style: styles.outlinedButton };

  function callPolice() {
    startPoliceCountdown(store);
    openDetail(store, alert);
  }

  return (
    <>
      <View style={styles.buttonRow}>
        {!isQuiet && (
          <Button
            {...outlinedProps}
            icon="volume-off"
            label={t('alerts.emergencyScreen.keepQuiet')}
            accessibilityHint={t('quiet.summary')}
            onPress={() => startQuietPeriod(store)}
          />
        )}
        <Button
          {...outlinedProps}
          icon="phone"
          label={t('alerts.emergencyScreen.callPolice')}
          onPress={callPolice}
        />
      </View>
      <Button
        variant="text"
        tone="inverse"
        label={t(`alerts.emergencyScreen.details.${getDetailsKey(alert)}`)}
        onPress={() => openDetail(store, alert)}
      />
    </>
  );
}

function EmergencyPrompt({ alert, now }) {
  const { t } = useTranslation();
  const store = useStore();
  const isShortWindow = useIsShortWindow();
  const isTallWindow = useIsTallWindow();
  const [hasContentBelow, scrollProps] = useHasContentBelow();
  const { title, body, label, icon, tone } = useAlertPresentation(alert);
  const styles = useStyles(tone);
  const closePrompt = () => markAlertSeen(store, alert.id);

  return (
    <FullScreenPrompt
      announcement={`${label}. ${title}. ${body}`}
      onClose={closePrompt}
      style={styles.prompt}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.column}>
        <View style={[styles.row, styles.header]}>
          <Icon source={icon} size={24} color={styles.rowText.color} />
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.rowText}>
            {`${label} · ${formatAge(alert.sentAt, now, t)}`}
          </Text>
          <IconButton
            icon="close"
            color="white"
            label={t('alerts.emergencyScreen.close')}
            onPress={closePrompt}
          />
        </View>
        <RollCallButton alert={alert} tone="info" style={styles.rollCallButton} />
        <ScrollView
          {...scrollProps}
          testID="emergencyInstructions"
          alwaysBounceVertical={false}
          persistentScrollbar
          indicatorStyle="white"
          contentContainerStyle={styles.content}>
          <Text
            role="heading"
            variant={isTallWindow ? 'headlineLarge' : 'headlineSmall'}
            color="white"
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
            {title}
          </Text>
          <LocationLine alert={alert} />
          <AlertBody alert={alert} isProminent />
          <QuietNotice />
          <OutdatedAlertsNotice />
          {/* In a short window, a footer of all the actions would leave no room for the steps. */}
          {isShortWindow && <SecondaryActions alert={alert} />}
          <LocalPoliceButton alert={alert} />
        </ScrollView>
        <View style={styles.footer}>
          {hasContentBelow && <ScrollHint />}
          <HelpButton alert={alert} />
          {!isShortWindow && <SecondaryActions alert={alert} />}
        </View>
      </SafeAreaView>
    </FullScreenPrompt>
  );
}

/** Returns the prompt for the most urgent emergency or update that the member has not closed. */
export function useEmergencyPrompt() {
  const threads = useAtomValue(relevantThreadsAtom);
  const seenIds = useAtomValue(seenAlertIdsAtom);
  const now = useNow();
  const alert = findUnseenEmergency(threads, { seenIds, now });

  return alert ? <EmergencyPrompt key={alert.id} alert={alert} now={now} /> : null;
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  prompt: { backgroundColor: tone.areaFill },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1, color: colors.white },
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: `${colors.white}33`,
  },
  scrollHint: { justifyContent: 'center', marginVertical: -SPACING.xs },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rollCallButton: {
    minHeight: 48,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.white,
  },
  outlinedButton: { flexGrow: 1, maxWidth: '100%', minHeight: 48, borderColor: colors.white },
}));
