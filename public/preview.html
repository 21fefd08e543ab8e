<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Plainfeed preview</title>
        <link rel="icon" href="data:," />
        <style>
            html,
            body {
                height: 100%;
                margin: 0;
            }
            body {
                display: flex;
                align-items: center;
                justify-content: center;
                overflow: hidden;
                background: #3a3d45;
                font:
                    15px Inter,
                    sans-serif;
            }
            #root {
                display: flex;
                width: 100%;
                height: 100%;
                overflow: hidden;
            }
            #open-device {
                display: none;
            }
            #device {
                border: 0;
                border-radius: 14px;
            }
            #device form,
            #device label {
                display: grid;
                gap: 4px;
            }
            #device form {
                gap: 10px;
            }
            #device :is(button, select),
            #open-device {
                padding: 8px 12px;
                font: inherit;
            }
            @media (min-width: 720px) {
                #root {
                    width: 390px;
                    max-height: 844px;
                    border-radius: 14px;
                }
                #open-device {
                    position: fixed;
                    top: 16px;
                    right: 16px;
                    display: block;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <button id="open-device" onclick="document.getElementById('device').showModal()">Fake device</button>
        <dialog id="device" aria-label="Fake device">
            <form method="dialog">
                <strong>Fake device</strong>
                <output></output>
                <label
                    >Accessibility service
                    <select name="service">
                        <option value="off">Off</option>
                        <option value="running">On</option>
                        <option value="stopped">Enabled but not running</option>
                    </select></label
                >
                <label
                    >Usage access
                    <select name="usageAccess">
                        <option value="denied">Off</option>
                        <option value="granted">On</option>
                    </select></label
                >
                <label
                    >Notifications
                    <select name="notifications">
                        <option value="denied">Off</option>
                        <option value="granted">On</option>
                    </select></label
                >
                <label
                    >Installed apps
                    <select name="apps">
                        <option value="sample">Instagram, YouTube and a few more</option>
                        <option value="50">50 apps</option>
                        <option value="500">500 apps</option>
                        <option value="none">None</option>
                        <option value="loading">The app list never loads</option>
                        <option value="error">The app list fails to load</option>
                    </select></label
                >
                <label
                    >Reported restriction on apps
                    <select name="appRestriction">
                        <option value="none">None</option>
                        <option value="always">Always</option>
                        <option value="schedule">Schedule</option>
                        <option value="limit">Daily limit</option>
                        <option value="sharedLimit">Shared limit</option>
                        <option value="handoff">Handoff</option>
                        <option value="unlocked">Timed unlock</option>
                    </select></label
                >
                <label
                    >Reported restriction on tabs
                    <select name="tabRestriction">
                        <option value="none">None</option>
                        <option value="schedule">Schedule</option>
                        <option value="sharedLimit">Shared limit</option>
                    </select></label
                >
                <label
                    >Usage times
                    <select name="usage">
                        <option value="sample">Two sample weeks</option>
                        <option value="today">Only today</option>
                        <option value="none">None</option>
                        <option value="loading">Never load</option>
                        <option value="error">Fail to load</option>
                    </select></label
                >
                <label
                    >Reported network
                    <select name="network">
                        <option value="online">Online</option>
                        <option value="offline">Offline</option>
                    </select></label
                >
                <label
                    >Tapped links open in
                    <select name="links">
                        <option value="apps">The sites’ apps</option>
                        <option value="plainfeed">Plainfeed</option>
                    </select></label
                >
                <label
                    >Copied or shared text <input name="text" placeholder="https://www.instagram.com/reel/…"
                /></label>
                <button value="return">Return to Plainfeed</button>
                <button value="photo">Hand off from Instagram</button>
                <button value="video">Hand off from YouTube</button>
                <button value="share">Share the text with Plainfeed</button>
            </form>
        </dialog>
        <script src="/dev/index.bundle?platform=web&dev=true"></script>
    </body>
</html>
