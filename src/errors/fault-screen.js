import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StatusBarBackdrop } from '@/components/hero';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { makeStyles, SPACING } from '@/theme';

/** A full-screen StatusPlaceholder that needs neither the store nor a navigator. */
export function FaultScreen(props) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusPlaceholder icon="alert-outline" illustration="seated" {...props} />
      </ScrollView>
      <StatusBarBackdrop />
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexGrow: 1, padding: SPACING.md },
  screen: { backgroundColor: colors.background, flex: 1 },
}));
