import type { ReactElement } from 'react';
import { EntranceView } from '../../ui/entrance-view';
import { ScrollScreen } from '../../ui/scroll-screen';
import { CheckInCard } from './check-in-card';
import { DailyVerseCard } from './daily-verse-card';
import { DraftNotices } from './draft-notices';
import { HomeHeader } from './home-header';
import { RecentJourney } from './recent-journey';
import { UnreadableValuesNotice } from './unreadable-values-notice';

export function HomeScreen(): ReactElement {
  return (
    <ScrollScreen>
      <HomeHeader />
      <EntranceView index={0}>
        <CheckInCard />
      </EntranceView>
      <DraftNotices />
      <UnreadableValuesNotice />
      <EntranceView index={1}>
        <DailyVerseCard />
      </EntranceView>
      <EntranceView index={2}>
        <RecentJourney />
      </EntranceView>
    </ScrollScreen>
  );
}
