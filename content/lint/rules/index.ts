import type { LintRule } from '../rule';
import { altRouteExists } from './altRouteExists';
import { altRouteUse } from './altRouteUse';
import { answerKey } from './answerKey';
import { balancedMarkup } from './balancedMarkup';
import { bothTerms } from './bothTerms';
import { competenceArea } from './competenceArea';
import { competenceCoverage } from './competenceCoverage';
import { distinctOptions } from './distinctOptions';
import { duplicateExercise } from './duplicateExercise';
import { earlyEnglish } from './earlyEnglish';
import { formatShare } from './formatShare';
import { freePackFormats } from './freePackFormats';
import { gapCount } from './gapCount';
import { genericHelp } from './genericHelp';
import { germanNotation } from './germanNotation';
import { helpRevealsAnswer } from './helpRevealsAnswer';
import { instrumentRange } from './instrumentRange';
import { itemCount } from './itemCount';
import { nonReaderAnswers } from './nonReaderAnswers';
import { pictureExists } from './pictureExists';
import { pictureShare } from './pictureShare';
import { playableWithoutSpeech } from './playableWithoutSpeech';
import { prerequisites } from './prerequisites';
import { promptLength } from './promptLength';
import { regionalDistractor } from './regionalDistractor';
import { repeatedHelp } from './repeatedHelp';
import { similarOptions } from './similarOptions';
import { spelling } from './spelling';
import { splitSentence } from './splitSentence';
import { stepCount } from './stepCount';
import { tapRegions } from './tapRegions';
import { tapTargetSize } from './tapTargetSize';
import { topicFormats } from './topicFormats';
import { topicOrder } from './topicOrder';
import { topicSize } from './topicSize';
import { trueEquations } from './trueEquations';
import { trueFalseBalance } from './trueFalseBalance';
import { uniqueId } from './uniqueId';
import { validSvg } from './validSvg';

export const LINT_RULES: LintRule[] = [
  altRouteExists,
  altRouteUse,
  answerKey,
  balancedMarkup,
  bothTerms,
  competenceArea,
  competenceCoverage,
  distinctOptions,
  duplicateExercise,
  earlyEnglish,
  formatShare,
  freePackFormats,
  gapCount,
  genericHelp,
  germanNotation,
  helpRevealsAnswer,
  instrumentRange,
  itemCount,
  nonReaderAnswers,
  pictureExists,
  pictureShare,
  playableWithoutSpeech,
  prerequisites,
  promptLength,
  regionalDistractor,
  repeatedHelp,
  similarOptions,
  spelling,
  splitSentence,
  stepCount,
  tapRegions,
  tapTargetSize,
  topicFormats,
  topicOrder,
  topicSize,
  trueEquations,
  trueFalseBalance,
  uniqueId,
  validSvg,
];
