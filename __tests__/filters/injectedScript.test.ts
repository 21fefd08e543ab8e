import { buildPhoneScript } from '../../scripts/buildPhoneScript';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';

test('rule data cannot end a script element', () => {
    const rules = { ...BUILT_IN_RULES.photo, loadingSelectors: ['</script>'] };

    expect(buildPhoneScript('photo', { rules })).not.toContain('</script>');
});
