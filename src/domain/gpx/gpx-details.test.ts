import { createGpx, readGpx } from '@tests/support/test-gpx';

describe('findPaddleType', () => {
  it.each([
    ['<type>kayaking_v2</type>', 'kayak'],
    ['<type>Canoeing</type>', 'kayak'],
    ['<type>ROWING</type>', 'crew'],
    ['<type>StandUpPaddling</type>', 'sup'],
    ['<type>stand_up_paddleboarding</type>', 'sup'],
    ['<name>To the kayak club</name><type>rowing</type>', 'crew'],
    ['<name>Morning Rowing</name><type>23</type>', 'crew'],
    ['<name>suuntoapp-Kayaking-2026-06-13T07-00-00Z</name>', 'kayak'],
    ['<type>9</type>', null],
    ['<type>paddling</type>', null],
    ['<name>Supper at the Narrows</name>', null],
    ['<name>Kayak and SUP day</name>', null],
  ])('reads %s as %s', async (details, expectedType) => {
    expect((await readGpx(createGpx({ details }))).type).toBe(expectedType);
  });

  it('reads the activity in the extensions of the metadata', async () => {
    const header =
      '<metadata><extensions><osmand:activity>sup</osmand:activity></extensions></metadata>';

    expect((await readGpx(createGpx({ header }))).type).toBe('sup');
  });
});

describe('buildNotes', () => {
  it('joins the name and the description of the track', async () => {
    const gpx = createGpx({
      header: '<metadata><name>Export</name></metadata>',
      details: '<name>Round the island</name><desc>Seals</desc>',
    });

    expect((await readGpx(gpx)).notes).toBe('Round the island\nSeals');
  });

  it('keeps the first 500 characters', async () => {
    const gpx = createGpx({ details: `<desc>${'a'.repeat(600)}</desc>` });

    expect((await readGpx(gpx)).notes).toHaveLength(500);
  });
});
