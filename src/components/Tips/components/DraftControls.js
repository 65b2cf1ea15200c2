import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { discardTipDraft } from '../../../state/tips/draft.js';
import { hasTipDraftAtom } from '../../../state/tips/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { ConfirmingButton } from '../../ui/ConfirmingButton.js';
import { Text } from '../../ui/Text.js';

export function DraftControls() {
  const { t } = useTranslation();
  const store = useStore();
  return (
    useAtomValue(hasTipDraftAtom) && (
      <View style={styles.row}>
        <Text variant="bodyMedium" color="secondaryText" style={styles.note}>
          {t('tips.draft.note')}
        </Text>
        <ConfirmingButton
          variant="text"
          tone="neutral"
          label={t('tips.draft.discard')}
          sheetProps={{
            title: t('tips.draft.discardTitle'),
            message: t('tips.draft.discardMessage'),
          }}
          confirmLabel={t('common.discard')}
          onConfirm={() => discardTipDraft(store)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  note: { flexGrow: 1, flexBasis: 120, marginLeft: SPACING.xs },
});
