import admin from './admin.json';
import auth from './auth.json';
import common from './common.json';
import devices from './devices.json';
import errors from './errors.json';
import home from './home.json';
import newRequest from './newRequest.json';
import overview from './overview.json';
import profile from './profile.json';
import proof from './proof.json';
import request from './request.json';
import viewer from './viewer.json';

export const es = {
  admin,
  auth,
  common,
  devices,
  errors,
  home,
  newRequest,
  overview,
  profile,
  proof,
  request,
  viewer,
};
