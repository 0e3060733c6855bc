import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Condition, MatchMode } from '../domain/condition';
import type { CustomStatistic } from '../domain/customStatistic';
import type { Period } from '../domain/statistics/period';

/** The first and only screen of each bottom tab's stack. */
export type TabRootParamList = {
  Home: { tabId?: string } | undefined;
  Categories: undefined;
  Search: { query?: string } | undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type TabRootName = keyof TabRootParamList;

export type MainTabParamList = {
  [Name in TabRootName as `${Name}Tab`]:
    NavigatorScreenParams<Pick<TabRootParamList, Name>> | undefined;
};

type MainParamList = { Main: NavigatorScreenParams<MainTabParamList> | undefined };

export type PushedParamList = {
  ItemDetail: { itemId: string };
  ItemEntries: { itemId: string; fieldId?: string };
  ItemChanges: { itemId: string; fieldId: string | null };
  CategoryItems: { categoryId: string };
  Upcoming: undefined;
  Gallery: undefined;
  ManageTabs: undefined;
  Backup: undefined;
  Csv: undefined;
  About: undefined;
};

export type ModalParamList = {
  ItemEditor:
    { mode: 'create'; categoryId?: string } | { mode: 'edit' | 'duplicate'; itemId: string };
  CategoryEditor: { categoryId?: string; templateId?: string } | undefined;
  EntryEditor: { itemId: string; entryId?: string };
  TabBuilder:
    | { tabId?: string; initial?: { name: string; matchMode: MatchMode; conditions: Condition[] } }
    | undefined;
  MoveItems: { itemIds: string[] };
  StatisticBuilder: { period: Period; statistic?: CustomStatistic };
  BackupExport: undefined;
  BackupRestore: undefined;
  CsvImport: undefined;
  CsvExport: undefined;
};

export type RootStackParamList = MainParamList & PushedParamList & ModalParamList;

/** A screen that is pushed or presented above the bottom tabs. */
export type StackRouteName = keyof PushedParamList | keyof ModalParamList;

export type RouteName = TabRootName | StackRouteName;

export type ScreenProps<Name extends RouteName> = Name extends TabRootName
  ? CompositeScreenProps<
      NativeStackScreenProps<TabRootParamList, Name>,
      NativeStackScreenProps<RootStackParamList>
    >
  : NativeStackScreenProps<RootStackParamList, Name & StackRouteName>;

/** The screens that one feature registers in its `routes.ts`. */
export type FeatureRoutes = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList, PushedParamList, ModalParamList {}
  }
}
