import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../platform/access/decorators';
import { PhoneAppSettings } from './phone-app.settings';

/** iOS and Android read these before they let an app use this site's passkeys. */
@Controller('.well-known')
@Public()
@ApiExcludeController()
export class AppAssociationController {
  constructor(private readonly phoneApp: PhoneAppSettings) {}

  @Get('apple-app-site-association')
  apple() {
    const { IOS_APP_ID } = this.phoneApp;
    return { webcredentials: { apps: IOS_APP_ID ? [IOS_APP_ID] : [] } };
  }

  @Get('assetlinks.json')
  android() {
    const { ANDROID_PACKAGE, fingerprints } = this.phoneApp;
    if (!ANDROID_PACKAGE) return [];
    return [
      {
        relation: ['handle_all_urls', 'get_login_creds'].map(
          (permission) => `delegate_permission/common.${permission}`,
        ),
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  }
}
