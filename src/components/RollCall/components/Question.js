import { useStore } from 'jotai';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { dismissRollCall } from '../../../state/rollCalls/actions.js';
import { openScreen } from '../../../state/ui/actions.js';
import { createStylesHook, SPACING } from '../../../styles/theme.js';
import { useAlertPresentation } from '../../Alerts/useAlertPresentation.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';

const ICONS_BY_STATUS = {
  safe: 'shield-check',
  sheltering: 'door-closed-lock',
  offCampus: 'home-outline',
};

export function AlertSummary({ thread }) {
  const store = useStore();
  const { title, body, icon, tone } = useAlertPresentation(thread.current);
  const styles = useStyles(tone);

  function openDetail() {
    dismissRollCall(store, thread.id);
    openScreen(store, 'AlertDetail', { alertId: thread.id });
  }

  return (
    <Card onPress={openDetail} style={[styles.row, styles.summary]}>
      <Icon source={icon} size={22} color={styles.summary.borderColor} />
      <View style={styles.label}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodyMedium" numberOfLines={1}>
          {body}
        </Text>
      </View>
    </Card>
  );
}

function AnswerOption({ status, isChecked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles('info');
  const contentStyle = isChecked ? styles.checkedContent : styles.content;

  return (
    <Card
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checked]}>
      <Icon source={ICONS_BY_STATUS[status]} size={24} color={contentStyle.color} />
      <Text variant="titleMedium" style={[styles.label, contentStyle]}>
        {t(`rollCall.answers.${status}`)}
      </Text>
      {isChecked && <Icon source="check" size={24} color={contentStyle.color} />}
    </Card>
  );
}

/** "Are you safe?" and its answers. `children` go under the chosen one, which is `status`. */
export function Question({ status, onAnswer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View>
        <Text role="heading" variant="headlineSmall">
          {t('rollCall.question')}
        </Text>
        <Text variant="bodyMedium" color="secondaryText">
          {t('rollCall.privacy')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('rollCall.question')} style={styles.options}>
        {Object.keys(ICONS_BY_STATUS).map((option) => (
          <Fragment key={option}>
            <AnswerOption
              status={option}
              isChecked={option === status}
              onPress={() => onAnswer(option)}
            />
            {option === status && children}
          </Fragment>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  options: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  label: { flex: 1 },
  summary: { borderColor: tone.accent, backgroundColor: tone.container },
  checked: { borderColor: tone.fill, backgroundColor: tone.fill },
  content: { color: colors.text },
  checkedContent: { color: tone.onFill },
}));
