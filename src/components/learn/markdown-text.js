import { useTranslation } from 'react-i18next';
import { Linking, Text as Span } from 'react-native';

import { FONTS, makeStyles } from '@/theme';
import { useToast } from '@/toast/toast-provider';

/** Renders inline Markdown nodes inside a Text, whose size they inherit. */
export function MarkdownText({ isInCallout, nodes }) {
  const styles = useStyles();

  return nodes.map(({ attributes, children, text, type }, index) => {
    if (type === 'text') {
      return text;
    }

    if (type === 'softbreak' || type === 'hardbreak') {
      return '\n';
    }

    const content = <MarkdownText isInCallout={isInCallout} nodes={children} />;

    return type === 'link' ? (
      <Link key={index} url={attributes.href}>
        {content}
      </Link>
    ) : (
      <Span key={index} style={[styles[type], isInCallout && type === 'strong' && styles.calloutStrong]}>
        {content}
      </Span>
    );
  });
}

function Link({ children, url }) {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const showToast = useToast();
  // Android resolves only a lower-case scheme.
  const normalizedUrl = url.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  const openLink = () => Linking.openURL(normalizedUrl).catch(() => showToast(t('cannotOpenLink'), 'alert-circle'));

  return (
    <Span role="link" style={styles.link} onPress={openLink}>
      {children}
    </Span>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  calloutStrong: { color: colors.accentText },
  // The app ships no italic font.
  em: { fontFamily: FONTS.semiBold },
  link: { color: colors.primary, fontFamily: FONTS.semiBold, textDecorationLine: 'underline' },
  strong: { fontFamily: FONTS.bold },
}));
