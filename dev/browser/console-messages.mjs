// react-native-web prints these for properties that libraries use, and that are valid on a phone.
const WEB_ONLY_WARNINGS = [
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that receives the page's warnings, errors and uncaught exceptions as text. */
export function collectConsoleMessages(page) {
  const messages = [];

  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());

    if (isProblem && !WEB_ONLY_WARNINGS.some((pattern) => pattern.test(message.text()))) {
      messages.push(`${message.text()} (${message.location().url.split('?')[0]})`);
    }
  });

  return messages;
}
