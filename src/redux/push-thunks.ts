import { accountApi } from './api';
import { settingsChanged } from './settings-slice';
import type { AppThunk } from './store';

/** Reads the system's setting, which the user can change while the app is in the background. */
export const refreshPushPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const status = await services.permissions.checkPermission('notifications');
    if (status === 'granted' || status === 'denied') {
      dispatch(settingsChanged({ pushPermission: status }));
    } else if (getState().settings.pushPermission === 'granted') {
      dispatch(settingsChanged({ pushPermission: 'denied' }));
    }
  };

export const requestPushPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const isGranted = await services.permissions.requestPushAuthorization();
    dispatch(
      settingsChanged({ pushPermission: isGranted ? 'granted' : 'denied' }),
    );
  };

/** Resolves to whether the server has the token. Until it has, the user gets in-app status only. */
export const registerPushToken =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { services }) => {
    const token = await services.push.register().catch(() => null);
    if (token === null) {
      return false;
    }
    const { error } = await dispatch(
      accountApi.endpoints.setPushToken.initiate({ token }, { track: false }),
    );
    return error === undefined;
  };
