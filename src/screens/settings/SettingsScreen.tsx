import { Callout } from '../../components/Callout';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Tile } from '../../components/Tile';
import { THEME_SETTINGS } from '../../domain/settings';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { AppVersion } from './AppVersion';
import { LanguageRow } from './LanguageRow';
import { RestoreBackupRow } from './RestoreBackupRow';
import { SaveBackupRow } from './SaveBackupRow';

const THEME_ICONS = { system: 'Smartphone', light: 'Sun', dark: 'Moon' } as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} onBack={() => navigation.goBack()} />}>
      <ScrollContent>
        <Section label={t('settings.appearance')}>
          <SegmentedControl
            label={t('settings.appearance')}
            options={THEME_SETTINGS.map(value => ({
              value,
              label: t(`settings.theme.${value}`),
              icon: THEME_ICONS[value],
            }))}
            value={settings.theme}
            onChange={theme => dispatch(updateSettings({ theme }))}
          />
        </Section>
        <Section label={t('settings.general')}>
          <RowGroup>
            <LanguageRow
              value={settings.language}
              onChange={language => dispatch(updateSettings({ language }))}
            />
            <SwitchRow
              leading={<Tile icon="Smartphone" />}
              title={t('settings.portraitLock')}
              caption={t('settings.portraitLockHint')}
              isChecked={settings.portraitLock}
              onChange={portraitLock => dispatch(updateSettings({ portraitLock }))}
            />
            <LinkRow
              icon="GraduationCap"
              title={t('settings.replayTutorial')}
              onPress={() => navigation.navigate('TutorialReplay')}
            />
          </RowGroup>
        </Section>
        <Section label={t('settings.data')}>
          <RowGroup>
            <SaveBackupRow lastBackupAt={settings.lastBackupAt} />
            <RestoreBackupRow />
          </RowGroup>
        </Section>
        <Callout severity="info" icon="ShieldCheck" message={t('settings.privacy')} />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
