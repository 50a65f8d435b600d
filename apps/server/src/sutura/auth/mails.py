from sutura.auth.codes import CODE_LIFETIME_MINUTES
from sutura.auth.models import CodePurpose
from sutura.integrations.mail import Mail

CODE_ACTIONS = {
    CodePurpose.REGISTRATION: "create your Sutura account",
    CodePurpose.PASSWORD_RESET: "reset your Sutura password",
    CodePurpose.STAFF_LOGIN: "sign in to the Sutura console",
}


def build_code_mail(email: str, purpose: CodePurpose, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"Your code to {CODE_ACTIONS[purpose]}",
        body=(
            f"Your code is {code}.\n\n"
            f"Enter it within {CODE_LIFETIME_MINUTES} minutes to {CODE_ACTIONS[purpose]}. "
            "Don't share it with anyone. If you didn't ask for it, you can ignore this email."
        ),
    )


def build_existing_account_mail(email: str) -> Mail:
    return Mail(
        recipient=email,
        subject="You already have a Sutura account",
        body=(
            "Someone tried to create a Sutura account with this address, which already has one.\n\n"
            'If that was you, sign in instead, or choose "Forgot password?" in the app. '
            "If you recently deleted your account, you can register again once the deletion is complete."
        ),
    )


def build_unknown_account_mail(email: str) -> Mail:
    return Mail(
        recipient=email,
        subject="No Sutura account uses this address",
        body=(
            "Someone asked to reset a Sutura password for this address, but no account uses it.\n\n"
            "If that was you, try another address, or create an account in the app."
        ),
    )


def build_staff_reset_mail(email: str) -> Mail:
    return Mail(
        recipient=email,
        subject="A staff password can’t be reset by email",
        body=(
            "Someone asked to reset the password of your Sutura staff account. It has not changed.\n\n"
            "If that was you, ask whoever runs your Sutura server to reset it. "
            "If it wasn’t, you can ignore this email."
        ),
    )
