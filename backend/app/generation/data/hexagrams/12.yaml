number: 12
name: Standstill
stance: withdraw
picture: The sky draws off to a great height and the earth lies hard beneath it, with neither rain nor mist passing between them.
gentle_picture: The sky stands high and the earth lies quiet beneath it, each keeping to its own place.
gentle_theme: times when feelings are hard to put into words
situation:
  - It describes a time when the usual exchange has stopped, so that what you send out brings little or no echo.
  - This is a situation in which everything may look correctly in place, while very little is actually passing from one side to another.
topics:
  relationship:
    - Between people, this can be a silence, or a politeness that does the same job. Finding better words seldom helps while the channel itself is closed, and you cannot open both ends.
    - In a relationship, a lack of response can tempt you to offer more and more. It may be kinder to yourself to keep some of that warmth for places where it is returned.
  work:
    - At work, this can mean a climate in which quality is not what gets rewarded. Results gathered in such a climate are weak evidence about your ability.
    - In working life, it often marks a freeze that began well above or beyond you. Skills and friendships that you build in the meantime remain yours, wherever they end up being used.
  decision:
    - In a decision, every option may look lifeless because the conditions are poor for all of them. Declining to pick from a bad list can be a considered position.
    - When you are choosing, it asks what any sweetener is there to make up for. Being stuck can make almost any offer look like movement.
  feeling:
    - Inwardly, this can be flatness, as though thought and feeling had stopped visiting each other. Numbness often begins as protection, and if it lingers it is worth describing to someone.
    - As a state of mind, it can be the weariness of going unheard. That weariness tends to speak in words like always and never, which claim more than it knows.
  other:
    - In daily life, this can be a run of unanswered messages and closed counters. Lowering the day’s quota may serve you better than treating each one as a test.
    - With practical plans, it often means that two parties who need to talk are not doing so. Knowing where the break lies can save you from knocking at the wrong door.
counsel:
  - The hexagram admits that doing the right thing can go unrewarded for a time, and does not ask you to try harder.
  - The old advice is to be thrifty with your gifts, since someone who needs few rewards is difficult to buy.
unchanging: Calling a deadlock by its name can be a relief, because it excuses you from testing the same handle every morning.
relating:
  - Underneath, this may be about a place in your life where you have come to feel unheard.
  - In the background there may be two things that have lost contact, such as what you do and what you care about.
reflection:
  - What do you want to keep intact through this dry spell?
  - Where in your life does something still answer when you call?
followups:
  insight: Which part of this impasse has nothing to do with me?
  action: Where else could my energy go while this is blocked?
lines:
  - stance: withdraw
    image: thatch grass lifted from the ground, with its kind attached by the roots
    theme: stepping aside with your roots intact
    meaning:
      - A plant lifted early from poor soil keeps what it needs for growing somewhere else.
      - Taking less part in something need not cost you the people whom you found there.
    advice: Compare impressions with one person whose values you share, before you give this any more.
    followup: What would I want to take with me if I stepped back?
  - stance: hold
    image: the small-minded obeying while a person of stature accepts being blocked
    gentle_image: a person of stature keeping their own counsel
    theme: declining to buy progress with flattery
    meaning:
      - Being passed over can be the price of a refusal that you would make again.
      - What is gained by playing along usually has to be kept by playing along.
    advice: Decide beforehand on one thing that you are not prepared to say just to please.
    followup: How can I keep my self-respect where playing along is rewarded?
  - stance: caution
    image: shame being kept under wraps
    gentle_image: a feeling being kept private
    theme: unwrapping what has been hard to admit
    meaning:
      - A deadlock can last simply because moving would require somebody to admit an embarrassing thing.
      - Shame grows in storage, and the person carrying it is not always the one who earned it.
    advice: Write down the unmentionable part, then mark how much of it is really yours.
    followup: What would ease if I could speak about what embarrasses me?
  - stance: advance
    image: someone acting under a mandate, with companions gathered round
    theme: acting once you have real backing
    meaning:
      - The same act that looked like meddling earlier can be welcome once there is a call for it.
      - After a long freeze, it is easy to miss the moment when you are actually being invited.
    advice: Check who else wants this to move, and ask whether you may speak for them.
    followup: What am I being called on to do, and by whom?
  - stance: hold
    image: someone tying what could still be lost to a deep-rooted mulberry
    gentle_image: someone tying what they value to a deep-rooted mulberry
    theme: anchoring the first signs of improvement
    meaning:
      - A little lingering worry is useful here, as long as it gets turned into a precaution.
      - An improvement that rests on everyone’s good mood has only as much root as the mood does.
    advice: Work out what made the latest good day possible, and arrange for it to recur.
    followup: How can I give a fragile improvement deeper roots?
  - stance: advance
    image: a long deadlock being overturned
    theme: testing whether the old barrier still holds
    meaning:
      - The habit of not asking can outlast the refusal that first taught it to you.
      - Gladness may lag behind the change itself, as feeling comes back slowly to a cold hand.
    advice: Check the date on your last evidence that this could not be done.
    followup: What has become possible since I last tried?
