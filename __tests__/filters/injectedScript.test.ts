import { buildPhoneScript } from '../../scripts/buildPhoneScript';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { SERVICES } from '../../src/filters/settings';

test.each(SERVICES)('the %s script with its rules is at most 30,000 bytes', service => {
    expect(Buffer.byteLength(buildPhoneScript(service))).toBeLessThanOrEqual(30_000);
});

test('rule data cannot end a script element', () => {
    const rules = { ...BUILT_IN_RULES.photo, loadingSelectors: ['</script>'] };

    expect(buildPhoneScript('photo', { rules })).not.toContain('</script>');
});
