// React Navigation's routers under plain elements. Its ready-made views bring headers, animation and
// measuring that no screen here uses: a sixth of the first load, and much of each screen's first drawing.
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  type NavigationProp,
  type ParamListBase,
  StackActions,
  StackRouter,
  TabRouter,
  type TabNavigationState,
  type TabRouterOptions,
  useNavigation,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type CSSProperties, memo, type ReactNode, useEffect, useState } from 'react';

// Contained, so that a change in one screen lays out nothing else.
const filling: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' };
const besideBar: CSSProperties = { ...filling, flexDirection: 'row' };
const hidden: CSSProperties = { ...filling, display: 'none' };

interface SceneProps {
  descriptor: { render: () => ReactNode };
  shown: boolean;
}

const Scene = memo(function Scene({ descriptor, shown }: SceneProps): ReactNode {
  return <div style={shown ? filling : hidden}>{descriptor.render()}</div>;
});

function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, { children });
  const tab = useNavigation<TabNavigation>();
  const isDeep = state.index > 0;
  useEffect(() => {
    if (!isDeep) return;
    return tab.addListener('tabPress', () => {
      if (tab.isFocused()) navigation.dispatch(StackActions.popToTop());
    });
  }, [isDeep, tab, navigation]);

  return render(
    Object.entries(descriptors).map(([key, descriptor]) => (
      <Scene key={key} descriptor={descriptor} shown={key === state.routes[state.index]?.key} />
    )),
  );
}

type TabState = TabNavigationState<ParamListBase>;
type TabOptions = Pick<BottomTabNavigationOptions, 'tabBarPosition'>;
type TabEvents = Record<'tabPress', { data: undefined }>;
type TabNavigation = NavigationProp<ParamListBase, string, undefined, TabState, TabOptions, TabEvents>;

interface TabsProps extends TabRouterOptions {
  screenOptions: TabOptions;
  tabBar: (props: { state: TabState; navigation: object }) => ReactNode;
  children: ReactNode;
}

function TabNavigator({ screenOptions, tabBar, ...options }: TabsProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const shownKey = state.routes[state.index]?.key;
  const [opened, setOpened] = useState([shownKey]);
  if (!opened.includes(shownKey)) setOpened([...opened, shownKey]);

  const bar = tabBar({ state, navigation });
  const barFirst = screenOptions.tabBarPosition === 'left';
  return render(
    <div style={barFirst ? besideBar : filling}>
      {barFirst && bar}
      {Object.entries(descriptors)
        .filter(([key]) => opened.includes(key))
        .map(([key, descriptor]) => (
          <Scene key={key} descriptor={descriptor} shown={key === shownKey} />
        ))}
      {!barFirst && bar}
    </div>,
  );
}

export const createStack: () => unknown = createNavigatorFactory(StackNavigator);
export const createTabs: () => unknown = createNavigatorFactory(TabNavigator);
