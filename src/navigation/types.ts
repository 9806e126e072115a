import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LocalDate } from '@/domain/dates';

export type TabParamList = {
  Map: undefined;
  Today: undefined;
  Contacts: undefined;
  Routes: undefined;
  Pipeline: undefined;
  Assistant: undefined;
  Settings: undefined;
};

export type WorkspaceStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RouteEditor: { routeId: string };
  Week: { date: LocalDate; opensPlanner?: boolean };
  ImportExport: undefined;
  ImportPreview: undefined;
  ImportResult: { runId: string };
  DeviceImport: undefined;
  Duplicates: undefined;
  Stages: undefined;
  Tags: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
  Sync: undefined;
};

export type AccountStackParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Account: undefined;
  Workspaces: undefined;
  WorkspaceSettings: undefined;
};

export type AppParamList = WorkspaceStackParamList & AccountStackParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends AppParamList {}
  }
}
