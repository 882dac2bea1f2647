import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type AuthParams = {
  SignIn: undefined;
  CreateAccount: { email: string };
  VerifyEmail: { email: string; password: string };
  ResetPassword: { email: string };
  NewPassword: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;
