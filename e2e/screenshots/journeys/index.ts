import {
  visitCalmScreens,
  visitChildScreens,
  visitFinishedDay,
  visitUnavailableTopic,
  visitWorlds,
} from './child';
import { visitDownloadScreens, visitPackListStates } from './downloads';
import { visitEndedSessions, visitOfflineAccount, visitProfileLimit } from './familyAccount';
import { visitFirstLaunch, visitRecoveryScreens } from './launch';
import { visitLongHistory, visitParentScreens } from './parent';
import { visitEmptyPlan, visitReadAloudScreens, visitStartedDay } from './plan';
import { visitCalmPlayerScreens, visitPlayerScreens } from './player';
import { visitExpiredSubscription, visitSubscriptionScreens } from './subscription';
import { visitDemoClass, visitGrowingClass, visitNewTeacher } from './teacher';
import { visitAccountStates } from './teacherAccount';
import { visitLostConnection, visitUnavailableServer } from './teacherConnection';

/** A journey starts on a fresh install and calls `onScreen(page, name)` on each screen and state. */
export const JOURNEYS = {
  'first launch': visitFirstLaunch,
  recovery: visitRecoveryScreens,
  child: visitChildScreens,
  'child in calm mode': visitCalmScreens,
  'child with read-aloud': visitReadAloudScreens,
  'child with an empty plan': visitEmptyPlan,
  'child with a started day': visitStartedDay,
  'child with a finished day': visitFinishedDay,
  worlds: visitWorlds,
  player: visitPlayerScreens,
  'player in calm mode': visitCalmPlayerScreens,
  'player without its topic': visitUnavailableTopic,
  parent: visitParentScreens,
  'parent with a long history': visitLongHistory,
  'parent downloads': visitDownloadScreens,
  'parent with a changing pack list': visitPackListStates,
  'parent subscription': visitSubscriptionScreens,
  'parent with an expired subscription': visitExpiredSubscription,
  'parent with too many profiles': visitProfileLimit,
  'parent without a connection': visitOfflineAccount,
  'parent with an ended session': visitEndedSessions,
  'teacher with a class': visitDemoClass,
  'teacher with a new account': visitNewTeacher,
  'teacher with a growing class': visitGrowingClass,
  'teacher with account errors': visitAccountStates,
  'teacher with a lost connection': visitLostConnection,
  'teacher without the server': visitUnavailableServer,
};
