const FORM_ANCESTOR_TAGS = ['html', 'body', 'div', 'section', 'main', 'div', 'form', 'div'];

const FORM_CONTROLS = [
    { tagName: 'input', attribute: 'name', value: 'username' },
    { tagName: 'input', attribute: 'type', value: 'password' },
    { tagName: 'button', attribute: 'type', value: 'submit' },
    { tagName: 'div', attribute: 'role', value: 'button' },
    { tagName: 'a', attribute: 'href', value: '/accounts/login/' },
];

/** Returns a detached, minimal sign-in page. A selector that matches in it is too broad to hide anything with. */
export function createSignInModel(): DocumentFragment {
    const model = new DocumentFragment();
    let parent: ParentNode = model;
    for (const tagName of FORM_ANCESTOR_TAGS) {
        parent = parent.appendChild(document.createElement(tagName));
    }
    for (const { tagName, attribute, value } of FORM_CONTROLS) {
        parent.appendChild(document.createElement(tagName)).setAttribute(attribute, value);
    }
    return model;
}
