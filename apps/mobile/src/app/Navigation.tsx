import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, type InitialState, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, Fragment, type ReactElement } from "react";
import { useColors } from "../ui/theme.ts";
import { FEATURES } from "./features.ts";
import type { StackParams, TabParams } from "./routes.ts";
import { TabBar } from "./TabBar.tsx";

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {FEATURES.flatMap(({ tabs = {} }) => Object.entries(tabs)).map(([name, component]) => (
        <Tab.Screen key={name} name={name as keyof TabParams} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** The signed-in app. */
export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const { background } = useColors();
  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {FEATURES.flatMap(({ screens = {} }) => Object.entries(screens)).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      {FEATURES.reduceRight(
        (children, { Provider = Fragment }) => (
          <Provider>{children}</Provider>
        ),
        navigator,
      )}
    </NavigationContainer>
  );
}
