import {fireEvent, render, screen} from '@testing-library/react-native';
import {phone} from './phone';

function loadApp() {
  const {NavigationContainer} = require('@react-navigation/native');
  const {
    createNativeStackNavigator,
  } = require('@react-navigation/native-stack');
  const DatePicker = require('@react-native-community/datetimepicker').default;
  const Car = require('lucide-react-native/icons/car').default;
  const {Text} = require('react-native');
  const {GestureHandlerRootView} = require('react-native-gesture-handler');
  const {SafeAreaProvider} = require('react-native-safe-area-context');
  const {Grid} = require('react-native-sortables').default;
  const Stack = createNativeStackNavigator();

  const First = ({navigation}) => (
    <Text onPress={() => navigation.navigate('Second')}>Open</Text>
  );
  const Second = () => (
    <>
      <Car />
      <Grid data={['Wash']} renderItem={({item}) => <Text>{item}</Text>} />
      <DatePicker value={new Date(2027, 0, 1)} />
    </>
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="First" component={First} />
            <Stack.Screen name="Second" component={Second} />
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

test('the interface libraries render, also after a relaunch', async () => {
  for (let launch = 1; launch <= 2; launch++) {
    render(loadApp());
    fireEvent.press(await screen.findByText('Open'));
    expect(await screen.findByText('Wash')).toBeOnTheScreen();
    screen.unmount();
    phone.relaunch();
  }
});
