import { SaxesParser } from 'saxes';

/** Every text and attribute by its path, such as `Ad/Images/Image@url`. Throws unless the XML is well-formed. */
export function readXml(xml) {
  const found = [];
  const path = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    path.push(name);
    for (const [attribute, value] of Object.entries(attributes)) {
      found.push([`/${path.join('/')}@${attribute}`, value]);
    }
  });
  parser.on('text', text => found.push([`/${path.join('/')}`, text]));
  parser.on('closetag', () => path.pop());
  parser.write(xml).close();
  return ending =>
    found.flatMap(([at, text]) => (at.endsWith(`/${ending}`) ? text : []));
}

export const pull = async url => readXml(await (await fetch(url)).text());

export async function publish(client, fields) {
  const feed = await client.create('saveFeed', fields);
  return {
    ...feed,
    ...(await client.call('getFeedLink', { feedId: feed.id })),
  };
}
