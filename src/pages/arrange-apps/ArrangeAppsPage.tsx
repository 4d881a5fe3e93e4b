import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { shallowEqual } from 'react-redux';
import { selectAllowedApps, setAllowedApps, type AppReference } from '../../entities/allowed-app';
import {
  clearDraft,
  selectDrafts,
  selectPreferences,
  setDraft,
  updatePreferences,
} from '../../entities/kiosk-settings';
import { selectTiles } from '../../features/launch-app';
import type { PageProps } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, SectionLabel, StatusMessage, ToggleRow } from '../../shared/ui';
import { EditorPage } from '../../widgets/editor-page';
import { ArrangeRow } from './ArrangeRow';
import { reorderApps } from './reorderApps';

/** The dragged row has a border and a shadow in place of the library's fade and zoom. */
const DRAGGED_ROW_STYLE = { opacity: 1, transform: [] };

function getPackageName(app: AppReference): string {
  return app.packageName;
}

export function ArrangeAppsPage({ navigation }: PageProps<'ArrangeApps'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const allowedApps = useAppSelector(selectAllowedApps);
  const savedTiles = useAppSelector(selectTiles);
  const savedShowLabels = useAppSelector(selectPreferences).showLabels;
  const draft = useAppSelector(selectDrafts).arrangement;
  const tiles = draft ? reorderApps(savedTiles, draft.packageNames) : savedTiles;
  const showLabels = draft?.showLabels ?? savedShowLabels;

  function updateDraft(nextTiles: AppReference[], nextShowLabels: boolean): void {
    const packageNames = nextTiles.map(getPackageName);
    const isUnchanged =
      nextShowLabels === savedShowLabels &&
      shallowEqual(packageNames, savedTiles.map(getPackageName));
    dispatch(
      isUnchanged
        ? clearDraft('arrangement')
        : setDraft({ arrangement: { packageNames, showLabels: nextShowLabels } }),
    );
  }

  function moveTile(fromIndex: number, toIndex: number): void {
    updateDraft(reorderItems(tiles, fromIndex, toIndex), showLabels);
  }

  const header = (
    <>
      <ToggleRow
        title={t('arrange.showLabels')}
        detail={t('arrange.showLabelsDetail')}
        isChecked={showLabels}
        onPress={() => updateDraft(tiles, !showLabels)}
      />
      {tiles.length > 0 && <SectionLabel text={t('arrange.hint')} />}
    </>
  );
  const emptyMessage = (
    <StatusMessage glyph="arrange" title={t('arrange.empty')}>
      <ActionButton
        variant="secondary"
        label={t('arrange.chooseApps')}
        onPress={() => navigation.navigate('AllowedApps')}
      />
    </StatusMessage>
  );

  return (
    <EditorPage
      title={t('arrange.title')}
      draftName="arrangement"
      buildSaveActions={() => [
        setAllowedApps({
          apps: reorderApps(allowedApps, tiles.map(getPackageName)),
          epochMs: clock.getEpochMs(),
        }),
        updatePreferences({ showLabels }),
      ]}
      isScrollable={false}
    >
      <ReorderableList
        data={tiles}
        keyExtractor={getPackageName}
        renderItem={({ item, index }) => (
          <ArrangeRow
            app={item}
            index={index}
            rowCount={tiles.length}
            onMove={toIndex => moveTile(index, toIndex)}
          />
        )}
        onReorder={({ from, to }) => moveTile(from, to)}
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_ROW_STYLE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyMessage}
        contentContainerStyle={styles.content}
      />
    </EditorPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
});
