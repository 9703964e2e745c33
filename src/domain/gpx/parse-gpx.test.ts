import { createFixes } from '@tests/support/test-data';
import { createGpx, formatSegment, readGpx } from '@tests/support/test-gpx';

import { parseGpx } from './parse-gpx';

const CLEAN_GPX = createGpx({
  header: '<wpt lat="54.0004" lon="-3.0001"><name>Heron &amp; egret</name></wpt>',
  details: '<type>rowing</type>',
  segments: formatSegment(undefined, '<extensions><gpxtpx:hr>120</gpxtpx:hr></extensions>'),
});

describe('parseGpx', () => {
  it.each([
    ['a byte-order mark', (gpx) => `\uFEFF${gpx}`],
    ['no XML declaration', (gpx) => gpx.replace(/<\?xml.*\n/, '')],
    ['CRLF line ends', (gpx) => gpx.replaceAll('\n', '\r\n')],
    ['single quotes', (gpx) => gpx.replaceAll('"', "'")],
    ['namespace prefixes', (gpx) => gpx.replace(/<(\/?)(\w+[ >])/g, '<$1g:$2')],
    ['GPX 1.0', (gpx) => gpx.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
    ['CDATA in a label', (gpx) => gpx.replace('&amp;', '<![CDATA[&]]>')],
    ['CDATA around times', (gpx) => gpx.replace(/<time>(.*?)</g, '<time><![CDATA[$1]]><')],
    [
      'signed and padded degrees',
      (gpx) => gpx.replaceAll('"54', '"+54').replaceAll('"-3', '"-003'),
    ],
    ['decimal commas', (gpx) => gpx.replace(/(l\w\w="-?\d+)\./g, '$1,')],
    ['lon before lat', (gpx) => gpx.replace(/(lat=".*?") (lon=".*?")/g, '$2\n\t$1 ')],
    ['indented values', (gpx) => gpx.replace(/>([^<\n]+)</g, '>\n  $1\n<')],
    [
      'a stylesheet and a doctype',
      (gpx) => gpx.replace('?>', '?><?xml-stylesheet href="a.xsl"?><!DOCTYPE gpx>'),
    ],
    [
      'a link in its metadata',
      (gpx) =>
        gpx.replace(
          '<wpt',
          '<metadata><link href="https://example.org/"><text>App</text><type>text/html</type></link></metadata><wpt',
        ),
    ],
    [
      'a commented-out waypoint',
      (gpx) => gpx.replace('<trk>', '<!-- <wpt lat="1" lon="1"/> --><trk>'),
    ],
    [
      'empty tracks and segments',
      (gpx) => gpx.replace('<trk>', '<trk/><trk><trkseg/><trkseg></trkseg>'),
    ],
    ['no trkseg element', (gpx) => gpx.replace(/<\/?trkseg>/g, '')],
    ['padding after the root', (gpx) => `${gpx}<!-- end -->\n\0\0\0`],
  ])('gives the result of the clean file for a file with %s', async (_, changeText) => {
    const changedGpx = changeText(CLEAN_GPX);

    expect(changedGpx).not.toBe(CLEAN_GPX);
    expect(await readGpx(changedGpx)).toEqual(await readGpx(CLEAN_GPX));
  });

  it.each([
    ['blank text', ' \n', { code: 'empty' }],
    ['CSV', 'time,lat,lon\n1,2,3', { code: 'notGpx' }],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', { code: 'notGpx' }],
    ['TCX', '<TrainingCenterDatabase/>', { code: 'foreignFormat', format: 'tcx' }],
    ['KML', '<?xml version="1.0"?><kml></kml>', { code: 'foreignFormat', format: 'kml' }],
    ['a self-closing root', '<gpx version="1.1"/>', { code: 'noTrack' }],
  ])('rejects %s', async (_, text, fault) => {
    await expect(parseGpx(text)).rejects.toMatchObject({ fault });
  });

  it('reports truncation at every length after the start of the root', async () => {
    for (let length = CLEAN_GPX.indexOf('<gpx') + 4; length < CLEAN_GPX.length - 1; length += 7) {
      await expect(parseGpx(CLEAN_GPX.slice(0, length))).rejects.toMatchObject({
        fault: { code: 'truncated' },
      });
    }
  });

  it.each([
    ['a mismatched end tag', '<name>Lake</desc>'],
    ['an unclosed comment', '<!-- Lake'],
    ['an unclosed CDATA section', '<desc><![CDATA[Lake</desc>'],
    ['an unclosed attribute', "<link href='a></link>"],
    ['an unclosed style element', '<desc><style>a</desc>'],
    ['excessive nesting', '<a>'.repeat(100_000)],
  ])('reports the line number of %s', async (_, details) => {
    await expect(parseGpx(createGpx({ details }))).rejects.toMatchObject({
      fault: { code: 'malformed', lineNumber: 3 },
    });
  });

  it.each([
    '<ele>3</ele>',
    '<extensions>\n <ns3:TrackPointExtension>\n  <ns3:hr> 140 </ns3:hr>\n  <ns3:cad>60</ns3:cad>\n </ns3:TrackPointExtension>\n</extensions>',
    '<extensions><hr xmlns="urn:example">140</hr><cad/><hAcc>4.5</hAcc></extensions>',
    '<extensions><time>12</time><cadence></cadence></extensions>',
  ])('reads a point with %j the same with and without a comment in it', async (content) => {
    const parsePoints = (pointContent) =>
      parseGpx(createGpx({ segments: formatSegment(undefined, pointContent) }));

    expect(await parsePoints(content)).toEqual(await parsePoints(`<!-- comment -->${content}`));
  });

  it('reports ascending progress in a long file', async () => {
    const gpx = createGpx({ segments: formatSegment(createFixes({ durationSec: 5000 })) });
    const fractions = [];

    await parseGpx(gpx, async (fraction) => void fractions.push(fraction));

    expect(fractions).toEqual([0.3, 0.6, 0.9].map((fraction) => expect.closeTo(fraction, 1)));
  });
});
