import {
  visitCalmScreens,
  visitChildScreens,
  visitFinishedDay,
  visitUnavailableTopic,
  visitWorlds,
} from './child';
import { visitFirstLaunch, visitRecoveryScreens } from './launch';
import { visitEndedSessions, visitParentScreens, visitStoreScreens } from './parent';
import { visitPlayerScreens } from './player';
import { visitDemoClass, visitNewTeacher, visitUnavailableServer } from './teacher';

/** A journey starts on a fresh install and calls `onScreen(page, name)` on each screen and state. */
export const JOURNEYS = {
  'first launch': visitFirstLaunch,
  recovery: visitRecoveryScreens,
  child: visitChildScreens,
  'child in calm mode': visitCalmScreens,
  'child with a finished day': visitFinishedDay,
  worlds: visitWorlds,
  player: visitPlayerScreens,
  'player without its topic': visitUnavailableTopic,
  parent: visitParentScreens,
  'parent downloads and subscription': visitStoreScreens,
  'parent with an ended session': visitEndedSessions,
  'teacher with a class': visitDemoClass,
  'teacher with a new account': visitNewTeacher,
  'teacher without the server': visitUnavailableServer,
};
