import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { PatientNavigator } from '@/navigation/patient-navigator';
import { ProviderNavigator } from '@/navigation/provider-navigator';
import { ROUTES } from '@/navigation/routes';
import { ScreenStack, Stack } from '@/navigation/screen-stack';
import { ChangePasswordScreen } from '@/screens/auth/change-password-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { selectUser } from '@/store/session-slice';
import { useColors } from '@/theme';

export function RootNavigator() {
  const { background } = useColors();
  const user = useSelector(selectUser);
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);

  return (
    <NavigationContainer documentTitle={{ enabled: false }} theme={theme}>
      <AccountNavigator user={user} />
    </NavigationContainer>
  );
}

function AccountNavigator({ user }) {
  if (!user) {
    return (
      <ScreenStack>
        <Stack.Screen component={SignInScreen} name={ROUTES.signIn} />
        <Stack.Screen component={ResetPasswordScreen} name={ROUTES.resetPassword} />
      </ScreenStack>
    );
  }

  if (user.mustChangePassword) {
    return (
      <ScreenStack>
        <Stack.Screen component={ChangePasswordScreen} name={ROUTES.changePassword} />
      </ScreenStack>
    );
  }

  return user.role === 'provider' ? <ProviderNavigator user={user} /> : <PatientNavigator />;
}
