import { MEASURED_KNEES, MOTIONS } from '@bendwell/domain/rom';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/card';
import { ChoiceGroup } from '@/components/choice-group';
import { Figure } from '@/components/figure';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { RADII } from '@/theme';

const INSTRUCTIONS_BY_MOTION = {
  extension: [
    { name: 'sit', figure: require('@/assets/figures/measure-heel-supported.svg') },
    { name: 'thigh', figure: require('@/assets/figures/measure-thigh-close-up.svg') },
    { name: 'zero', figure: require('@/assets/figures/measure-phone-on-thigh.svg') },
    { name: 'transfer', figure: require('@/assets/figures/measure-shin-close-up.svg') },
  ],
  flexion: [
    { name: 'sit', figure: require('@/assets/figures/measure-heel-supported.svg') },
    { name: 'shin', figure: require('@/assets/figures/measure-shin-close-up.svg') },
    { name: 'zero', figure: require('@/assets/figures/measure-phone-on-shin.svg') },
    { name: 'bend', figure: require('@/assets/figures/measure-knee-bent.svg') },
  ],
};

/** `selection` is { knee, motion }. */
export function MeasurementSetup({ selection, onChange }) {
  const { t } = useTranslation('rom');

  return (
    <>
      <Question
        label={t('setup.knee')}
        options={MEASURED_KNEES.map((value) => ({ value, label: t(`setup.knees.${value}`) }))}
        value={selection.knee}
        onChange={(knee) => onChange({ ...selection, knee })}
      />
      <Question
        label={t('setup.motion')}
        options={MOTIONS.map((value) => ({ value, label: t(`motions.${value}`) }))}
        value={selection.motion}
        onChange={(motion) => onChange({ ...selection, motion })}
      />
      <ListCard>
        {INSTRUCTIONS_BY_MOTION[selection.motion].map(({ figure, name }, index) => (
          <Instruction key={name} figure={figure} knee={selection.knee} name={name} number={index + 1} />
        ))}
      </ListCard>
      <Notice icon="volume-high" message={t('setup.sound')} tone="primary" />
    </>
  );
}

function Question(props) {
  return (
    <Column gap="xxs">
      <Text variant="bodyStrong">{props.label}</Text>
      <ChoiceGroup {...props} />
    </Column>
  );
}

function Instruction({ figure, knee, name, number }) {
  const { t } = useTranslation('rom');
  const isNarrow = useIsNarrow();

  return (
    <Row accessible gap="sm" style={styles.instruction} wrap>
      <Figure knee={knee} source={figure} style={[styles.figure, isNarrow ? styles.wideFigure : styles.thumbnail]} />
      <Column basis={150}>
        <Text variant="bodyBold">
          <Text color="primary" variant="bodyBold">{`${number}. `}</Text>
          {t(`setup.instructions.${name}.title`)}
        </Text>
        <Text color="textSecondary">{t(`setup.instructions.${name}.detail`)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { borderRadius: RADII.control },
  instruction: { marginHorizontal: -6, paddingVertical: 9 },
  thumbnail: { height: 82, width: 100 },
  wideFigure: { aspectRatio: 16 / 9, width: '100%' },
});
