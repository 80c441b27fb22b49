import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Library: undefined;
  Record: undefined;
  Analysis: { projectId: string };
  Player: { projectId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
