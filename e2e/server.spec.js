const {test, expect} = require('./support/test');

test("the printer serves the app's own origin alone, with script off", async ({
  server,
  request,
}) => {
  const print = headers =>
    request.post(`${server.url}/print?paper=a4`, {
      headers,
      data: '<script>document.write("<p style=break-after:page>1</p>")</script>2',
    });
  expect((await print({})).status()).toBe(403);
  expect((await print({origin: 'http://localhost:1'})).status()).toBe(403);
  expect((await print({origin: server.url})).headers()['page-count']).toBe('1');
});
