import { getReleaseApiUrl } from '../src/config';

test('a release build rejects an address without TLS', () => {
    expect(() => getReleaseApiUrl('http://api.example.com')).toThrow('must start with https://');
});

test('a trailing slash in the address is ignored', () => {
    expect(getReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
