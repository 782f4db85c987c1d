import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShareFlow, useShareFlow } from '../../components/ShareFlow';
import { StatePanel } from '../../components/StatePanel';
import { Toast } from '../../components/Toast';
import { useArchivedTours } from '../../hooks/useArchivedTours';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadNextArchivePage } from '../../store/thunks/archiveThunks';
import { deleteArchivedTour, undoDeletions } from '../../store/thunks/deletionThunks';
import { prepareArchiveShare } from '../../store/thunks/shareThunks';
import { spacing } from '../../theme/tokens';
import { ArchiveList } from './ArchiveList';

export function ArchiveScreen() {
  const { t } = useLocalization();
  const { logger } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tabBarHeight = useBottomTabBarHeight();
  const { isStacked, isPhoneLandscape } = useWindowLayout();
  const summaries = useArchivedTours();
  const { status, tourCount, deletedTourIds } = useAppSelector(state => state.archive);
  const shareFlow = useShareFlow(prepareArchiveShare);
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);

  const deleteTour = useCallback(
    (tourId: string) => {
      setHasDeletionFailed(false);
      dispatch(deleteArchivedTour(tourId)).catch((error: unknown) => {
        logger.logError(`Could not delete a tour: tourId=${tourId}`, error);
        setHasDeletionFailed(true);
      });
    },
    [dispatch, logger],
  );

  const isEmpty = tourCount === 0;
  const hasFailed = !isEmpty && status === 'failed' && summaries.length === 0;
  const hasList = !isEmpty && !hasFailed;
  // In landscape, the tab bar and Share all are beside the list.
  const isUnderTabBar = hasList && !isPhoneLandscape;
  const listInset = isUnderTabBar ? tabBarHeight : 0;
  const shareButton = {
    icon: 'Share',
    tone: 'surface',
    label: t('archive.shareAll'),
    onPress: shareFlow.openChoice,
  } as const;
  const nextStepButton = hasFailed
    ? { label: t('common.tryAgain'), onPress: () => void dispatch(loadNextArchivePage()) }
    : {
        label: t('archive.goToStart'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Start' }),
      };

  return (
    <Screen
      bottomInset={isUnderTabBar ? 0 : tabBarHeight}
      header={
        <ScreenHeader title={t('tabs.archive')} caption={t('tour.tourCount', { count: tourCount })}>
          {isUnderTabBar &&
            (isStacked ? (
              <IconButton {...shareButton} />
            ) : (
              <Button {...shareButton} variant="small" />
            ))}
        </ScreenHeader>
      }
      footer={!isUnderTabBar && <Button {...(hasList ? shareButton : nextStepButton)} />}>
      {isEmpty && (
        <StatePanel
          icon="Archive"
          title={t('archive.emptyTitle')}
          message={t('archive.emptyMessage')}
        />
      )}
      {hasFailed && (
        <StatePanel
          icon="DatabaseZap"
          title={t('archive.errorTitle')}
          message={t('archive.errorMessage')}
        />
      )}
      {hasList && (
        <ArchiveList summaries={summaries} bottomInset={listInset} onDelete={deleteTour} />
      )}
      <View style={[styles.toasts, { marginBottom: listInset }]}>
        {hasDeletionFailed && (
          <Toast
            message={t('archive.deleteFailed')}
            actionLabel={t('common.close')}
            onAction={() => setHasDeletionFailed(false)}
          />
        )}
        {deletedTourIds.length > 0 && (
          <Toast
            message={t('archive.deleted', { count: deletedTourIds.length })}
            actionLabel={t('common.undo')}
            onAction={() => dispatch(undoDeletions())}
          />
        )}
      </View>
      <ShareFlow flow={shareFlow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    left: spacing.gutter,
    gap: spacing.sm,
  },
});
