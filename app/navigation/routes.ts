import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AdultCheckReason } from '@/components/child/AdultCheckHint';
import type { Topic } from '@/domain/content/pack';
import type { PreviewOptions } from '@/domain/sets/previewSet';
import type { Difficulty, Grade, Subject } from '@/domain/subjects';

/** Set when a child's screen leads to the parent area. */
type ChildOrigin = { origin?: { profileId: string; reason: AdultCheckReason } };

export type RootRoutes = {
  RoleChoice: undefined;
  ProfilePicker: undefined;
  Child: { profileId: string };
  Parent: (NavigatorScreenParams<ParentRoutes> & ChildOrigin) | undefined;
  Teacher: undefined;
};

export type ChildRoutes = {
  Tabs: NavigatorScreenParams<ChildTabRoutes> | undefined;
  World: { subject: Subject };
  /** Without `difficulty`, an unfinished set resumes or the profile's default applies. */
  Player: { topicId: string; difficulty?: Difficulty; assignmentId?: string };
};

export type ChildTabRoutes = {
  Today: undefined;
  Subjects: undefined;
  Stars: undefined;
};

export type ParentRoutes = {
  ParentHome: undefined;
  Profiles: undefined;
  ProfileEditor: { profileId: string } | undefined;
  Progress: undefined;
  SubjectProgress: { profileId: string; subject: Subject };
  ClassLinks: undefined;
  JoinClass: undefined;
  Account: undefined;
  FamilySignIn: undefined;
  Privacy: undefined;
  Credits: undefined;
  Downloads: { grade: Grade } | undefined;
  Subscription: undefined;
};

export type TeacherRoutes = {
  Classes: undefined;
  ClassEditor: { id: string; name: string; grade: Grade } | undefined;
  ClassDetail: { classId: string };
  TopicPicker: { classId: string; grade: Grade };
  NewAssignment: { classId: string; topic: Topic };
  AssignmentDetail: { classId: string; assignmentId: string };
  TopicPreview: PreviewOptions;
  TeacherAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type ChildScreenProps<Name extends keyof ChildRoutes> = CompositeScreenProps<
  NativeStackScreenProps<ChildRoutes, Name>,
  RootScreenProps<'Child'>
>;

export type ChildTabScreenProps<Name extends keyof ChildTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<ChildTabRoutes, Name>,
  ChildScreenProps<'Tabs'>
>;

export type ParentScreenProps<Name extends keyof ParentRoutes> = CompositeScreenProps<
  NativeStackScreenProps<ParentRoutes, Name>,
  RootScreenProps<'Parent'>
>;

export type TeacherScreenProps<Name extends keyof TeacherRoutes> = NativeStackScreenProps<
  TeacherRoutes,
  Name
>;
