@font-face {
    font-family: Inter-Regular;
    src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
    font-family: Inter-Medium;
    src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
    font-family: Inter-SemiBold;
    src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
    font-family: Inter-Bold;
    src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
    font-family: MaterialDesignIcons;
    src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
    height: 100%;
    margin: 0;
    overflow: hidden;
}
#app {
    display: flex;
}
input,
textarea {
    outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
    field-sizing: content;
}

#dev-handle {
    position: fixed;
    top: 45%;
    right: 0;
    width: 10px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #8885;
    cursor: pointer;
}

#dev-panel {
    box-sizing: border-box;
    width: 280px;
    max-height: 94vh;
    padding: 8px 20px 20px;
    border: 0;
    border-radius: 20px;
    color: #17141f;
    background: #fff;
    box-shadow: 0 10px 40px #17141f33;
    font: 14px/20px Inter-Regular;
}
#dev-panel h2 {
    margin: 16px 0 6px;
    color: #6a657e;
    font: 11px Inter-SemiBold;
    letter-spacing: 0.7px;
    text-transform: uppercase;
}
#dev-panel button {
    width: 100%;
    margin: 3px 0;
    padding: 9px;
    border: 0;
    border-radius: 10px;
    color: inherit;
    background: #efedf6;
    font: 14px Inter-SemiBold;
    cursor: pointer;
}
#dev-panel label {
    display: flex;
    justify-content: space-between;
    padding: 5px 0;
    accent-color: #5b21e6;
}
#dev-panel output {
    font: 24px Inter-Bold;
}
#dev-panel [role='alert'] {
    color: #b8213d;
}

/* The body is the phone. Its transform confines the app's modals; the panel is in the top layer. */
@media (min-width: 800px) {
    html {
        display: grid;
        place-items: center;
        background: #dad8e3;
    }
    body {
        width: 390px;
        height: min(844px, 96vh);
        border-radius: 32px;
        box-shadow: 0 20px 60px #17141f40;
        transform: translateX(-156px);
    }
    #dev-handle {
        display: none;
    }
    #dev-panel {
        inset: 0 auto 0 calc(50% + 71px);
    }
}
