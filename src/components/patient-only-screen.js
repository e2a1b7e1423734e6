import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';
import { selectOwnPatient } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';
import { getFirstName } from '@/utils/names';

/** What a family member sees in place of the Diary and Measure screens. */
export function PatientOnlyScreen({ illustration, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getFirstName(useSelector(selectOwnPatient).displayName);
  const familyName = getFirstName(useSelector(selectUser).displayName);

  return (
    <Screen header={<ScreenHeader subtitle={t('patientOnly.subtitle', { familyName, name })} title={title} />}>
      <StatusPlaceholder
        icon="lock-outline"
        illustration={illustration}
        message={t('patientOnly.message', { name })}
        title={t('patientOnly.title')}
      >
        <Button
          icon="play-circle-outline"
          title={t('patientOnly.seeExercises', { name })}
          onPress={() => openTab(navigation, ROUTES.exercises)}
        />
        <Button
          size="small"
          title={t('actions.backToHome')}
          variant="clear"
          onPress={() => openTab(navigation, ROUTES.home)}
        />
      </StatusPlaceholder>
    </Screen>
  );
}
