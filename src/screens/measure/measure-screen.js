import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { AttemptFailure, ReadingReview } from '@/components/measure/attempt-outcome';
import { LiveMeasurement } from '@/components/measure/live-measurement';
import { MeasurementSetup } from '@/components/measure/measurement-setup';
import { PatientOnlyScreen } from '@/components/patient-only-screen';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useMeasurement } from '@/hooks/use-measurement';
import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';
import { getDefaultKnee } from '@/rom/series';
import { selectCanRecord, selectOwnPatient } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';

export function MeasureScreen({ navigation, route }) {
  const { t } = useTranslation('rom');
  const { role } = useSelector(selectUser);
  const patient = useSelector(selectOwnPatient);
  const canRecord = useSelector(selectCanRecord);

  if (role === 'family') {
    return <PatientOnlyScreen illustration="seated" title={t('title')} />;
  }

  if (!canRecord) {
    const footer = <Button title={t('seeProgress')} onPress={() => openTab(navigation, ROUTES.progress)} />;

    return (
      <Screen footer={footer} header={<ScreenHeader title={t('title')} />}>
        <ReadOnlyNotice patient={patient} />
        <StatusPlaceholder
          icon="lock-outline"
          illustration="seated"
          message={t('readOnlyAccount.message')}
          title={t('readOnlyAccount.title')}
        />
      </Screen>
    );
  }

  return (
    <Measurement
      initialSelection={{ knee: getDefaultKnee(patient), motion: 'flexion', ...route.params }}
      patient={patient}
      onSaved={(readingId) => navigation.replace(ROUTES.measureResult, { readingId })}
    />
  );
}

function Measurement({ initialSelection, patient, onSaved }) {
  const { t } = useTranslation('rom');
  const [selection, setSelection] = useState(initialSelection);
  const { finishAttempt, reading, saveAction, showSetup, stage, startAttempt } = useMeasurement({
    ...selection,
    patientId: patient.id,
    onSaved,
  });
  const header = <ScreenHeader title={t('title')} />;

  if (stage === 'attempt') {
    return <LiveMeasurement patient={patient} selection={selection} onCancel={showSetup} onFinish={finishAttempt} />;
  }

  if (stage === 'setup') {
    return (
      <Screen footer={<Button icon="crosshairs" title={t('setup.start')} onPress={startAttempt} />} header={header}>
        <MeasurementSetup selection={selection} onChange={setSelection} />
      </Screen>
    );
  }

  return stage === 'review' ? (
    <ReadingReview header={header} reading={reading} saveAction={saveAction} onCancel={showSetup} />
  ) : (
    <AttemptFailure header={header} motion={selection.motion} outcome={stage} onRetry={showSetup} />
  );
}
