source 'https://rubygems.org'

# Expo's scripts use filter_map, which the Ruby that comes with macOS lacks.
ruby ">= 2.7"

# The excluded versions break `pod install`.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'xcodeproj', '< 1.26.0'
gem 'concurrent-ruby', '< 1.3.4'

# CocoaPods needs these, and Ruby 3.4 no longer ships them.
gem 'bigdecimal'
gem 'logger'
gem 'benchmark'
gem 'mutex_m'
gem 'nkf'
