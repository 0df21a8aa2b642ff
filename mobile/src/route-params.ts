import type { BundledTranslation, Translation } from '@faith-journal/domain/bible/translations';
import type { ChapterRef, VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Journal: undefined;
  BibleStudy: undefined;
  Insights: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With entryId, edits that entry or resumes its draft. Otherwise starts a new entry. */
  CheckIn: { entryId?: string; localDate?: LocalDate } | undefined;
  Recommendations: { entryId: string };
  EntryDetail: { entryId: string };
  Calendar: undefined;
  /** translation defaults to the user's setting. */
  VerseDetail: { ref: VerseRef; translation?: Translation };
  GuidedPrayer: { ref: VerseRef; translation: Translation; prayerText: string };
  /** savedVerse is the version that the edit is based on. */
  VerseNote: { savedVerse: SavedVerse };
  ChapterReader: ChapterRef & { highlightedRef?: VerseRef; translation?: BundledTranslation };
  BookPicker: { currentChapter: ChapterRef } | undefined;
  Helplines: undefined;
  Settings: undefined;
  TranslationSettings: undefined;
  ThemeSettings: undefined;
  Privacy: undefined;
  Credits: undefined;
  Export: undefined;
  Import: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

export type OnboardingParams = {
  TranslationStep: undefined;
  ReminderStep: undefined;
  ThemeStep: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;
