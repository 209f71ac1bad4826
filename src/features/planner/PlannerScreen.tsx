import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddEventButton } from './controls/AddEventButton';
import { HeaderButtons } from './controls/HeaderButtons';
import { PagingControl } from './controls/PagingControl';
import { PlannerStatusBar } from './controls/PlannerStatusBar';
import { Toolbar } from './controls/Toolbar';
import { NoticeArea } from './notices/NoticeArea';
import { Pager } from './pager/Pager';
import { PlannerLayoutContext, useComputedPlannerLayout } from './plannerLayout';
import { useBackToOpenerPage } from './useBackToOpenerPage';

/** The pages slide underneath; the controls and the notice stay in position above them. */
export function PlannerScreen() {
  const [noticeHeight, setNoticeHeight] = useState(0);
  const layout = useComputedPlannerLayout(noticeHeight);
  useBackToOpenerPage();

  return (
    <PlannerLayoutContext value={layout}>
      <View style={[styles.screen, { width: layout.width }]}>
        <PlannerStatusBar />
        <Pager />
        <PagingControl />
        <HeaderButtons />
        <Toolbar />
        <NoticeArea onHeightChange={setNoticeHeight} />
        <AddEventButton />
      </View>
    </PlannerLayoutContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
});
