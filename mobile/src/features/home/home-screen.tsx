import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { EntranceView } from '../../ui/entrance-view';
import { ScrollScreen } from '../../ui/scroll-screen';
import { CheckInCard } from './check-in-card';
import { DailyVerseCard } from './daily-verse-card';
import { DraftNotices } from './draft-notices';
import { HomeHeader } from './home-header';
import { RecentJourney } from './recent-journey';
import { ReminderNotice } from './reminder-notice';
import { UnreadableValuesNotice } from './unreadable-values-notice';

export function HomeScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollScreen scrollViewRef={scrollViewRef}>
      <HomeHeader />
      <EntranceView index={0}>
        <CheckInCard />
      </EntranceView>
      <DraftNotices />
      <UnreadableValuesNotice />
      <ReminderNotice />
      <EntranceView index={1}>
        <DailyVerseCard />
      </EntranceView>
      <EntranceView index={2}>
        <RecentJourney />
      </EntranceView>
    </ScrollScreen>
  );
}
