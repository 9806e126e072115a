import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Map: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type WorkspaceStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ImportExport: undefined;
  Tags: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
};

export type AccountStackParamList = {
  SignIn: undefined;
};

export type AppParamList = WorkspaceStackParamList & AccountStackParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends AppParamList {}
  }
}
