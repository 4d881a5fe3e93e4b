import { memo, useCallback, useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useStore } from 'react-redux';
import { selectAllowedApps, setAllowedApps } from '../../entities/allowed-app';
import { selectFeaturePackages } from '../../entities/device-feature';
import { loadAppCatalog, selectAppCatalog } from '../../entities/installed-app';
import { useDependencies, useKioskEvent } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { Banner, Inset, LoadingMessage, RetryMessage } from '../../shared/ui';
import { EditorPage } from '../../widgets/editor-page';
import { applyDraft, buildAppEntries } from './appEntries';
import { AppList } from './AppList';
import { selectDraft } from './selectDraft';

const AppEditor = memo(function AppEditorView({ draft }: { draft: Record<string, boolean> }) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { clock } = useDependencies();
  const catalog = useAppSelector(selectAppCatalog);
  const hasLoadFailed = useAppSelector(state => state.installedApps.hasCatalogFailed);
  const allowedApps = useAppSelector(selectAllowedApps);
  const settingsPackages = useAppSelector(
    state => selectFeaturePackages(state, 'settings'),
    shallowEqual,
  );
  const entries = useMemo(() => {
    const offeredApps = (catalog ?? []).filter(app => !settingsPackages.includes(app.packageName));
    return buildAppEntries(offeredApps, allowedApps, i18n.language);
  }, [catalog, settingsPackages, allowedApps, i18n.language]);

  const loadCatalog = useCallback(() => void dispatch(loadAppCatalog()), [dispatch]);
  useEffect(loadCatalog, [loadCatalog]);
  useKioskEvent('packageChanged', loadCatalog);

  const placeholder = hasLoadFailed ? (
    <RetryMessage title={t('allowedApps.loadFailed')} onRetry={loadCatalog} />
  ) : (
    <LoadingMessage label={t('common.loadingApps')} />
  );

  return (
    <EditorPage
      title={t('allowedApps.title')}
      draftName="allowedApps"
      changeCount={Object.keys(draft).length}
      buildSaveActions={() => [
        setAllowedApps({
          apps: applyDraft(allowedApps, entries, selectDraft(store.getState())),
          epochMs: clock.getEpochMs(),
        }),
      ]}
      isScrollable={catalog === null}
    >
      {catalog !== null && hasLoadFailed && (
        <Inset>
          <Banner
            title={t('allowedApps.refreshFailed')}
            action={{ label: t('common.retry'), onPress: loadCatalog }}
          />
        </Inset>
      )}
      {catalog === null ? placeholder : <AppList entries={entries} draft={draft} />}
    </EditorPage>
  );
});

/** A toggled row reads the draft itself and paints first. The counts follow; saving does not lag. */
export function AllowedAppsPage(): ReactElement {
  return <AppEditor draft={useDeferredValue(useAppSelector(selectDraft))} />;
}
