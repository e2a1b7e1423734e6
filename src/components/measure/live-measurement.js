import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CircularProgress } from '@/components/circular-progress';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { AngleDial } from '@/components/measure/angle-dial';
import { LiveFigure } from '@/components/measure/live-figure';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAttempt } from '@/hooks/use-attempt';
import { useDoublePress } from '@/hooks/use-double-press';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { selectGoalDeg } from '@/store/rom-slice';

/** Runs one attempt for as long as it is mounted. */
export function LiveMeasurement({ patient, selection, onCancel, onFinish }) {
  const { knee, motion } = selection;
  const { t } = useTranslation('rom');
  const navigation = useNavigation();
  const hasRoomForFigure = !useIsNarrow();
  const goalDeg = useSelector((state) => selectGoalDeg(state, patient, selection));
  const { angleDeg, liveAngleDeg, status } = useAttempt(motion, onFinish);
  const closeProps = useDoublePress(t('live.tapAgain'), navigation.goBack);
  const restartProps = useDoublePress(t('live.tapAgain'), onCancel);

  useScreenAwake();
  useAndroidBack(onCancel);

  const header = (
    <ScreenHeader
      leading="close"
      leadingProps={closeProps}
      subtitle={`${t(`knees.${knee}`)} · ${t(`motions.${motion}`)}`}
      title={t('live.title')}
    />
  );

  return (
    <Screen
      footer={<Button icon="restore" title={t('live.restart')} variant="tonal" {...restartProps} />}
      header={header}
    >
      <Card gap="xs" padding="xs" style={styles.dialCard}>
        <AngleDial angleDeg={angleDeg} goalDeg={goalDeg} liveAngleDeg={liveAngleDeg} motion={motion} />
        {hasRoomForFigure ? (
          <LiveFigure knee={knee} liveAngleDeg={liveAngleDeg} motion={motion} step={status.step} />
        ) : null}
      </Card>
      <StepCard motion={motion} status={status} />
    </Screen>
  );
}

function StepCard({ motion, status: { progress, remainingSec, step } }) {
  const { t } = useTranslation('rom');
  const color = step === 'held' ? 'success' : 'accent';

  return (
    <Card>
      <Row accessible gap="md">
        <CircularProgress color={color} progress={progress} size={80} strokeWidth={9} trackColor={`${color}Tint`}>
          {step === 'held' ? (
            <Icon color={color} name="check-bold" size={34} />
          ) : (
            <>
              <Text maxFontSizeMultiplier={1} variant="title1">
                {remainingSec}
              </Text>
              <Text color="textSecondary" maxFontSizeMultiplier={1} style={styles.unit} variant="caption">
                {t('live.seconds')}
              </Text>
            </>
          )}
        </CircularProgress>
        <Column flex={1} gap="xxs">
          <Text variant="title2">{t(`steps.${step}.title`, { context: motion })}</Text>
          <Text color="textSecondary">{t(`steps.${step}.detail`, { context: motion })}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dialCard: { flexGrow: 1, justifyContent: 'center' },
  unit: { marginTop: -4 },
});
