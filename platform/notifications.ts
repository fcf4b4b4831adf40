import notifee from '@notifee/react-native';
import type {Notifications} from '../services/system';

const CHANNEL_ID = 'results';

// The library warns about every background event that has no handler; a tap only opens the app.
notifee.onBackgroundEvent(async () => {});

export const notifications: Notifications = {
  requestPermission: async () => {
    await notifee.requestPermission();
  },
  showNotification: async ({title, body, channelName}) => {
    // Creating the channel again updates its name to the current language.
    await notifee.createChannel({id: CHANNEL_ID, name: channelName});
    await notifee.displayNotification({
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    });
  },
};
