import { parseAlertBody } from '@quadlight/common/alertBody.js';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { openLink } from '../../../state/ui/actions.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { useIsTallWindow } from '../../hooks/useIsCompact.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { useAlertPresentation } from '../useAlertPresentation.js';

function LinkedText({ spans, isProminent }) {
  const store = useStore();
  const styles = useStyles();
  const isLarge = useIsTallWindow() && isProminent;
  // On Android, selectable text takes the taps of its links.
  const isSelectable = spans.every((span) => !span.url);

  function renderSpan({ text, url }, index) {
    return url ? (
      <NativeText
        key={index}
        role="link"
        onPress={() => openLink(store, url)}
        style={[styles.link, isProminent && styles.prominentLink]}>
        {text}
      </NativeText>
    ) : (
      text
    );
  }

  return (
    <Text
      variant={isProminent ? 'labelLarge' : 'bodyLarge'}
      color={isProminent ? 'white' : 'text'}
      selectable={isSelectable}
      style={[styles.text, isLarge && styles.largeText]}>
      {spans.map(renderSpan)}
    </Text>
  );
}

function Step({ number, spans, tone, isProminent }) {
  const styles = useStyles(tone);
  return (
    <View style={styles.step}>
      <View style={[styles.disc, isProminent && styles.prominentDisc]}>
        <Text variant="titleMedium" style={isProminent ? styles.prominentNumber : styles.number}>
          {number}
        </Text>
      </View>
      <LinkedText spans={spans} isProminent={isProminent} />
    </View>
  );
}

/** The paragraphs and steps of `alert`. With `isProminent` they are bold, for an `areaFill`. */
export function AlertBody({ alert, isProminent = false }) {
  const { t } = useTranslation();
  const { body, tone } = useAlertPresentation(alert);
  const items = parseAlertBody(body).flatMap((block) => block.steps ?? block);

  return (
    <>
      {items.map(({ number, spans }, index) =>
        number === undefined ? (
          <LinkedText key={index} spans={spans} isProminent={isProminent} />
        ) : (
          <Step key={index} number={number} spans={spans} tone={tone} isProminent={isProminent} />
        )
      )}
      {alert.isTruncated && (
        <Notice
          tone="neutral"
          title={t('alerts.truncated.title')}
          message={t('alerts.truncated.message')}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: tone.container,
  },
  prominentDisc: { backgroundColor: colors.white },
  number: { color: tone.accent },
  prominentNumber: { color: tone.areaFill },
  text: { flexShrink: 1 },
  largeText: { fontSize: 20, lineHeight: 27 },
  link: { color: colors.info, textDecorationLine: 'underline' },
  prominentLink: { color: colors.white },
}));
