export type SignInServices = object;
