import { createDefaultFeatures } from '../featureDefinitions';

describe('createDefaultFeatures', () => {
  it('lists the seven features in display order', () => {
    const featureIds = createDefaultFeatures().map(feature => feature.id);

    expect(featureIds).toEqual([
      'camera',
      'gallery',
      'dialer',
      'sms',
      'browser',
      'store',
      'settings',
    ]);
  });

  it.each(createDefaultFeatures())('creates $id off and without packages', feature => {
    expect(feature).toMatchObject({ allowed: false, packages: [] });
  });

  it('maps a feature to its intent actions', () => {
    const camera = createDefaultFeatures().find(feature => feature.id === 'camera');

    expect(camera?.intentActions).toContain('android.media.action.IMAGE_CAPTURE');
  });
});
