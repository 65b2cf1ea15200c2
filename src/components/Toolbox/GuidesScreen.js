import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { refreshResource } from '../../state/directory/actions.js';
import { DIRECTORY_RESOURCES } from '../../state/directory/atoms.js';
import { translatedGuidesAtom } from '../../state/directory/selectors.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { List } from '../ui/List.js';
import { ListRow } from '../ui/ListRow.js';
import { MissingContent } from '../ui/MissingContent.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';

function refreshGuides(store) {
  return refreshResource(store, 'guides');
}

export function GuidesScreen({ navigation }) {
  const { t } = useTranslation();
  const guides = useAtomValue(translatedGuidesAtom);

  return (
    <Screen title={t('guides.title')} isScrollable={false}>
      <List
        data={guides}
        renderItem={({ item }) => (
          <ListRow
            icon="book-open-variant"
            isTonal
            title={item.title}
            onPress={() => navigation.navigate('Guide', { guideId: item.id })}
          />
        )}
        refreshControl={useRefreshControl(refreshGuides)}
        ListHeaderComponent={guides.length > 0 ? <SectionHeader title={t('guides.saved')} /> : null}
        ListEmptyComponent={
          <MissingContent
            statusAtom={DIRECTORY_RESOURCES.guides.statusAtom}
            syncAction={refreshGuides}
            textKey="guides.missing"
            icon="book-open-variant"
          />
        }
      />
    </Screen>
  );
}
