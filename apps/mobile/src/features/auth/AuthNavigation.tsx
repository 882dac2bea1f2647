import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { createQueryClient } from "../../api/query-client.ts";
import { useNavigationTheme } from "../../ui/useNavigationTheme.ts";
import type { AuthParams } from "./auth-routes.ts";
import { CreateAccountScreen } from "./CreateAccountScreen.tsx";
import { NewPasswordScreen } from "./NewPasswordScreen.tsx";
import { ResetPasswordScreen } from "./ResetPasswordScreen.tsx";
import { SignInScreen } from "./SignInScreen.tsx";
import { VerifyEmailScreen } from "./VerifyEmailScreen.tsx";

const Stack = createNativeStackNavigator<AuthParams>();

export function AuthNavigation(): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
