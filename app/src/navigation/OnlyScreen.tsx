import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { useContainerLook } from './useContainerLook';

const Stack = createNativeStackNavigator();

/** Stands in place of the navigator. It has no other screen, and follows no link or address. */
export function OnlyScreen({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <NavigationContainer {...useContainerLook()}>
      <Stack.Navigator screenOptions={{ title, headerShown: false }}>
        <Stack.Screen name="Only">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
