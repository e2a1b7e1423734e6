import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { NumberedStep } from '@/components/numbered-step';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { makeStyles, RADII } from '@/theme';
import { getFirstName } from '@/utils/names';

const STEP_NAMES = ['give', 'signIn'];

export function CredentialsScreen({ credentials: { displayName, email, temporaryPassword }, onDone }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const heading = t('credentials.ready', { name: displayName });

  useAnnouncement(heading);

  return (
    <Screen
      footer={<Button title={t('credentials.done')} onPress={onDone} />}
      header={<ScreenHeader leading="close" title={t('credentials.title')} />}
    >
      <Card gap="md">
        <Row gap="sm">
          <IconTile icon="check-bold" tone="success" />
          <Text role="heading" variant="title3">
            {heading}
          </Text>
        </Row>
        <Column>
          <Text color="textSecondary" variant="detail">
            {t('fields.email')}
          </Text>
          <Text selectable variant="bodyStrong">
            {email}
          </Text>
        </Column>
        <Column align="center" gap="xxs" padding="sm" style={styles.password}>
          <Text align="center" color="primary" variant="detail">
            {t('credentials.password')}
          </Text>
          <Text
            align="center"
            aria-label={[...temporaryPassword].join(' ').replaceAll('-', t('credentials.hyphen'))}
            color="primary"
            maxFontSizeMultiplier={1.4}
            selectable
            variant={isNarrow ? 'title2' : 'title1'}
          >
            {temporaryPassword}
          </Text>
        </Column>
      </Card>
      <Notice icon="eye-off-outline" message={t('credentials.onceMessage')} title={t('credentials.onceTitle')} />
      <Card>
        {STEP_NAMES.map((stepName, index) => (
          <NumberedStep key={stepName} number={index + 1}>
            <Text>{t(`credentials.steps.${stepName}`, { name: getFirstName(displayName) })}</Text>
          </NumberedStep>
        ))}
      </Card>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  password: { backgroundColor: colors.primaryTint, borderRadius: RADII.control },
}));
