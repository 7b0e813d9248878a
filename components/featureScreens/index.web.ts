import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { createDeferredModule } from '@/lib/deferredModule';

import type * as Screens from './screens';

const { load: loadScreens, useModule: useScreens } = createDeferredModule(
  () => import('./screens'),
);

/** A failure is ignored here, because the first screen that needs the chunk tries again. */
export function preloadFeatureScreens(): void {
  loadScreens().catch(() => undefined);
}

function deferScreen<Props extends object>(
  select: (screens: typeof Screens) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredScreen(props: Props): ReactNode {
    const screens = useScreens();
    const [loadError, setLoadError] = useState<unknown>(null);
    useEffect(() => {
      if (!screens) loadScreens().catch(setLoadError);
    }, [screens]);
    if (loadError) throw loadError;
    return screens && createElement(select(screens), props);
  };
}

export const ExportScreen = deferScreen((screens) => screens.ExportScreen);
export const PersonalityForm = deferScreen((screens) => screens.PersonalityForm);
export const PersonalityResults = deferScreen((screens) => screens.PersonalityResults);
export const QuestionnaireScreen = deferScreen((screens) => screens.QuestionnaireScreen);
export const TopicListScreen = deferScreen((screens) => screens.TopicListScreen);
export const GuessScreen = deferScreen((screens) => screens.GuessScreen);
export const PastRoundsScreen = deferScreen((screens) => screens.PastRoundsScreen);
export const QuizScreen = deferScreen((screens) => screens.QuizScreen);
export const ResultsScreen = deferScreen((screens) => screens.ResultsScreen);
export const WriterScreen = deferScreen((screens) => screens.WriterScreen);
export const EditorScreen = deferScreen((screens) => screens.EditorScreen);
export const CompareScreen = deferScreen((screens) => screens.CompareScreen);
export const HistoryScreen = deferScreen((screens) => screens.HistoryScreen);
export const VersionScreen = deferScreen((screens) => screens.VersionScreen);
export const ProposalScreen = deferScreen((screens) => screens.ProposalScreen);
export const RulesScreen = deferScreen((screens) => screens.RulesScreen);
export const SavedSuggestionsScreen = deferScreen((screens) => screens.SavedSuggestionsScreen);
export const SituationForm = deferScreen((screens) => screens.SituationForm);
export const SuggestionScreen = deferScreen((screens) => screens.SuggestionScreen);
